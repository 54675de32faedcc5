import { t } from "i18next";
import { useState } from "react";
import { runCommand } from "~/actions/action";
import { SettingButton } from "~/components/settings";
import { useAccount, useClient } from "~/hooks/use-client";
import { requestConfirmation } from "~/primitives/overlay/confirm";

function confirmSignOut(
	unsentCount: number,
	onlyCopyCount: number,
): Promise<boolean> {
	const hasUnsentEdits = unsentCount > 0;
	const losesData = hasUnsentEdits || onlyCopyCount > 0;
	const paragraphs: string[] = [
		t(
			hasUnsentEdits
				? "account.signOut.unsentMessage"
				: "account.signOut.message",
		),
	];
	if (onlyCopyCount > 0)
		paragraphs.push(
			t("downloads.removal.onlyCopies", { count: onlyCopyCount }),
		);
	return requestConfirmation({
		title: hasUnsentEdits
			? t("account.signOut.unsentTitle", { count: unsentCount })
			: t("account.signOut.title"),
		message: paragraphs.join("\n\n"),
		confirmLabel: t(
			losesData ? "account.signOut.discard" : "account.signOut.label",
		),
		cancelLabel: t("account.signOut.stay"),
		isDestructive: losesData,
	});
}

export function SignOutButton() {
	const { session } = useClient();
	const { library, downloads, store } = useAccount();
	const [isFlushing, setIsFlushing] = useState(false);

	async function signOut() {
		if (isFlushing) return;
		setIsFlushing(true);
		const unsentCount = await library.flushOutbox();
		setIsFlushing(false);
		const onlyCopies = store.get(downloads.lists.onlyCopiesAtom);
		if (await confirmSignOut(unsentCount, onlyCopies.length))
			await session.signOut();
	}

	return (
		<SettingButton
			icon="signOut"
			label={t(
				isFlushing
					? "account.signOut.sending"
					: "account.signOut.label",
			)}
			onPress={() => runCommand(signOut)}
		/>
	);
}

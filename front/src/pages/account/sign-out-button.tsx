import { t } from "i18next";
import { useState } from "react";
import { runCommand } from "~/actions/action";
import { SettingButton } from "~/components/settings";
import { useAccount, useClient } from "~/hooks/use-client";
import { requestConfirmation } from "~/primitives/overlay/confirm";

function confirmSignOut(unsentCount: number): Promise<boolean> {
	if (unsentCount === 0)
		return requestConfirmation({
			title: t("account.signOut.title"),
			message: t("account.signOut.message"),
			confirmLabel: t("account.signOut.label"),
		});
	return requestConfirmation({
		title: t("account.signOut.unsentTitle", { count: unsentCount }),
		message: t("account.signOut.unsentMessage"),
		confirmLabel: t("account.signOut.discard"),
		cancelLabel: t("account.signOut.stay"),
		isDestructive: true,
	});
}

export function SignOutButton() {
	const { session } = useClient();
	const { library } = useAccount();
	const [isFlushing, setIsFlushing] = useState(false);

	async function signOut() {
		if (isFlushing) return;
		setIsFlushing(true);
		const unsentCount = await library.flushOutbox();
		setIsFlushing(false);
		if (await confirmSignOut(unsentCount)) await session.signOut();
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

import type { Account } from "@cratewell/state/client";
import type { PickedFile } from "@cratewell/state/uploads/upload-platform";
import { t } from "i18next";
import { Linking, Platform } from "react-native";
import { runCommand } from "~/actions/action";
import { filePicker } from "~/platform/uploads/file-picker";
import { requestConfirmation } from "~/primitives/overlay/confirm";

/** Shows the ownership statement unless the user has accepted it. Resolves to false if they decline. */
export async function confirmOwnership({
	store,
	uploads,
	userAtom,
}: Account): Promise<boolean> {
	if (store.get(userAtom).ownershipAcceptedAt) return true;
	const isAccepted = await requestConfirmation({
		title: t("uploads.ownership.title"),
		message: t("uploads.ownership.message"),
		confirmLabel: t("uploads.ownership.accept"),
	});
	if (isAccepted) await uploads.acceptOwnership();
	return isAccepted;
}

async function showAccessGuidance(account: Account): Promise<void> {
	const isBrowser = Platform.OS === "web";
	const isConfirmed = await requestConfirmation({
		title: t("uploads.accessDenied.title"),
		message: t(`uploads.accessDenied.${isBrowser ? "browser" : "phone"}`),
		confirmLabel: t(
			isBrowser
				? "uploads.chooseFiles"
				: "uploads.accessDenied.openSettings",
		),
	});
	if (!isConfirmed) return;
	await (isBrowser
		? addFiles(account, filePicker.pickFiles())
		: Linking.openSettings());
}

/** Queues the result of a picker or a drop. */
export function addFiles(
	account: Account,
	selection: Promise<PickedFile[]>,
): Promise<void> {
	return runCommand(async () => {
		const files = await selection.catch(() => null);
		if (!files) await showAccessGuidance(account);
		else if (files.length > 0 && (await confirmOwnership(account)))
			await account.uploads.addFiles(files);
	});
}

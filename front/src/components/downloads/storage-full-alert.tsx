import { router } from "expo-router";
import { t } from "i18next";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useAccount } from "~/hooks/use-client";
import { requestConfirmation } from "~/primitives/overlay/confirm";

async function showAlert(): Promise<void> {
	const isConfirmed = await requestConfirmation({
		title: t("downloads.paused.storageFull"),
		message: t("downloads.storageFullMessage"),
		confirmLabel: t("downloads.manage"),
		cancelLabel: t("common.close"),
	});
	if (isConfirmed) router.navigate("/downloads");
}

export function StorageFullAlert() {
	const { storageAlert } = useAccount().downloads;
	const isDue = useAtomValue(storageAlert.isDueAtom);
	useEffect(() => {
		if (!isDue) return;
		storageAlert.setWasShown(true);
		showAlert();
	}, [isDue, storageAlert]);
	return null;
}

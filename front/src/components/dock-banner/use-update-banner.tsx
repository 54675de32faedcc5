import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import { useAccount } from "~/hooks/use-client";
import { pendingUpdateAtom } from "~/platform/installation/installation-state";
import { Icon } from "~/primitives/icon";
import { showToast } from "~/primitives/overlay/toast";
import type { BannerProps } from "../banner";

/** Offers a new version of the web app, but only while a reload would interrupt nothing. */
export function useUpdateBanner(): BannerProps | null {
	const { t } = useTranslation();
	const { player, uploads } = useAccount();
	const [update, setUpdate] = useAtom(pendingUpdateAtom);
	const isPlaying = useAtomValue(player.isPlayingAtom);
	const isUploading = useAtomValue(uploads.isActiveAtom);
	if (!update || isPlaying || isUploading) return null;

	async function applyUpdate() {
		if ((await update?.apply()) === "blockedByOtherTabs")
			showToast(t("downloads.update.closeOtherTabs"));
	}

	return {
		leading: <Icon name="retry" size={22} />,
		title: t("downloads.update.title"),
		action: {
			label: t("downloads.update.action"),
			onPress: () => runCommand(applyUpdate),
		},
		onDismiss: () => setUpdate(null),
	};
}

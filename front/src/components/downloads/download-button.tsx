import type { DownloadTarget } from "@cratewell/state/downloads/download-requests";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { createDownloadAction } from "~/actions/download";
import { useAccount } from "~/hooks/use-client";
import { useDownloadProgress } from "~/hooks/use-downloads";
import { Icon } from "~/primitives/icon";
import { ProgressRing } from "~/primitives/progress-ring";
import { Touchable } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";

/** "Download all" for a page's header. It shows the progress, and then removes the download. */
export function DownloadButton(target: DownloadTarget) {
	const { t } = useTranslation();
	const { status, fraction } = useDownloadProgress(target);
	const action = createDownloadAction(useAccount(), target, status);
	return (
		<Touchable
			label={
				status === "none" ? t("downloads.downloadAll") : action.label
			}
			disabled={status === "none" && target.trackIds.length === 0}
			onPress={() => runCommand(action.run)}
			style={styles.button}
		>
			{status === "pending" ? (
				<ProgressRing fraction={fraction} hasStopMark />
			) : (
				<Icon
					name={action.icon}
					isFilled={action.isIconFilled}
					color={status === "failed" ? "error" : "text"}
				/>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { padding: (SIZES.touchTarget - 24) / 2, borderRadius: RADII.pill },
});

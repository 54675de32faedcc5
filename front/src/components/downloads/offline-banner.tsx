import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useAnnouncement } from "~/hooks/use-announcement";
import { useAccount } from "~/hooks/use-client";
import { useIsOffline } from "~/hooks/use-downloads";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { DockNotice } from "../dock-card";

/** One line high, because it can stay for hours and share the dock with another banner. */
export function OfflineBanner() {
	const { t } = useTranslation();
	const count = useAtomValue(useAccount().library.outbox.pendingCountAtom);
	const isOffline = useIsOffline();
	useAnnouncement(isOffline ? t("downloads.offline.title") : undefined);
	if (!isOffline) return null;
	return (
		<DockNotice role="status" style={styles.strip}>
			<Icon name="offline" size={16} />
			<Text variant="label">{t("downloads.offline.title")}</Text>
			<Text variant="caption" color="secondary" style={styles.message}>
				{count > 0
					? t("downloads.offline.unsentEdits", { count })
					: t("downloads.offline.message")}
			</Text>
		</DockNotice>
	);
}

const styles = StyleSheet.create({
	strip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		paddingHorizontal: 12,
		paddingVertical: 3,
	},
	message: { flexShrink: 1 },
});

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlayButtons } from "~/components/collection/play-buttons";
import { Mosaic } from "~/components/mosaic";
import { ROW_PADDING } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";
import { Text } from "~/primitives/text";
import { formatBytes } from "~/translations/format";
import { EvictionCard, QueueCard } from "./queue-card";
import { StatusCard } from "./status-card";

interface DownloadsHeaderProps {
	trackIds: readonly string[];
	/** Puts the buttons beside the summary. */
	isWideLayout: boolean;
}

function Summary({ trackIds, isWideLayout }: DownloadsHeaderProps) {
	const { t } = useTranslation();
	const { downloads } = useAccount();
	const usedBytes = useFocusedAtomValue(downloads.lists.usedBytesAtom);
	const count = useFocusedAtomValue(downloads.downloadedIdsAtom).size;
	return (
		<View style={isWideLayout ? styles.row : styles.column}>
			<View style={[styles.row, isWideLayout && styles.fill]}>
				<Mosaic
					trackIds={trackIds}
					name={t("common.navigation.downloads")}
					size={isWideLayout ? 120 : 96}
					icon="download"
				/>
				<View style={styles.fill}>
					<Text variant="title">{formatBytes(usedBytes)}</Text>
					<Text color="secondary">
						{t("downloads.summary", { count })}
					</Text>
				</View>
			</View>
			<View style={styles.buttons}>
				<PlayButtons trackIds={trackIds} isStretched={!isWideLayout} />
			</View>
		</View>
	);
}

export function DownloadsHeader(props: DownloadsHeaderProps) {
	const { t } = useTranslation();
	const count = useFocusedAtomValue(
		useAccount().downloads.lists.onlyCopiesAtom,
	).length;
	return (
		<View style={styles.header}>
			{props.trackIds.length > 0 && <Summary {...props} />}
			<QueueCard />
			<EvictionCard />
			{count > 0 && (
				<StatusCard
					icon="warning"
					title={t("downloads.onlyCopies.title", { count })}
					message={t("downloads.onlyCopies.message", { count })}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: 16, padding: ROW_PADDING, paddingBottom: 12 },
	row: { flexDirection: "row", alignItems: "center", gap: 20 },
	column: { gap: 20 },
	fill: { flex: 1 },
	buttons: { flexDirection: "row", gap: 12 },
});

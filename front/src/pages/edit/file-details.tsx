import type { Track } from "@cratewell/models/track";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import {
	formatAudioQuality,
	formatBytes,
	formatClockTime,
	formatFacts,
} from "~/translations/format";

export function FileDetails({ track }: { track: Track }) {
	const { t } = useTranslation();
	const { bitDepth, sampleRate, bitrate } = formatAudioQuality(track);
	const format = formatFacts(
		track.format.toUpperCase(),
		bitDepth,
		sampleRate,
		bitrate,
	);
	const details = [
		["name", track.fileName],
		["folder", track.folder],
		["format", format],
		["size", formatBytes(track.sizeBytes)],
		["duration", formatClockTime(track.durationMs)],
		["added", t("editing.file.date", { date: new Date(track.addedAt) })],
		["plays", String(track.playCount)],
	] as const;
	return (
		<View style={styles.list}>
			{details
				.filter(([, value]) => value)
				.map(([name, value]) => (
					<View key={name} style={styles.row}>
						<Text color="secondary" style={styles.name}>
							{t(`editing.file.${name}`)}
						</Text>
						<Text selectable style={styles.value}>
							{value}
						</Text>
					</View>
				))}
			<Text variant="caption" color="secondary" style={styles.note}>
				{t("editing.file.note")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: 8, padding: 16 },
	row: { flexDirection: "row", gap: 16 },
	name: { minWidth: 56 },
	value: { flex: 1 },
	note: { marginTop: 4 },
});

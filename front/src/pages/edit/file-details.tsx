import type { Track } from "@cratewell/models/track";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import {
	formatBytes,
	formatClockTime,
	formatFacts,
} from "~/translations/format";

export function FileDetails({ track }: { track: Track }) {
	const { t } = useTranslation();
	const { bitDepth, sampleRate, bitrate } = track;
	const format = formatFacts(
		track.format.toUpperCase(),
		bitDepth && t("editing.file.bitDepth", { value: bitDepth }),
		sampleRate &&
			t("editing.file.sampleRate", { value: sampleRate / 1000 }),
		bitrate &&
			t("editing.file.bitrate", { value: Math.round(bitrate / 1000) }),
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

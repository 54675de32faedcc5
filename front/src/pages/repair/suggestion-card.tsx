import type {
	RepairFields,
	RepairSuggestion,
} from "@cratewell/state/library/repair/suggestion";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Cover } from "~/components/cover";
import { useAccount } from "~/hooks/use-client";
import { Text } from "~/primitives/text";
import { RADII } from "~/theme/tokens";
import { formatSongCount } from "~/translations/cached-text";
import { formatFacts } from "~/translations/format";

const MAX_LISTED_ALBUM_COUNT = 3;
const COVER_SIZE = 44;

function AlbumPreview({
	album: { title, artist, trackIds },
}: {
	album: RepairSuggestion["after"];
}) {
	const [artworkKey = null] =
		useAccount().library.covers.listMosaicKeys(trackIds);
	return (
		<View style={styles.album}>
			<Cover artworkKey={artworkKey} name={title} size={COVER_SIZE} />
			{/* The names wrap, because the albums often differ only at the end. */}
			<View style={styles.names}>
				<Text variant="item">{title}</Text>
				<Text color="secondary">
					{formatFacts(formatSongCount(trackIds.length), artist)}
				</Text>
			</View>
		</View>
	);
}

/** Previews a suggestion as the albums before and after it. `children` are its buttons. */
export function SuggestionCard({
	suggestion: { kind, before, after, repairs },
	children,
}: PropsWithChildren<{ suggestion: RepairSuggestion }>) {
	const { t } = useTranslation();
	const fieldNames = new Set(
		repairs.flatMap(
			(repair) => Object.keys(repair.after) as (keyof RepairFields)[],
		),
	);
	const unlistedCount = before.length - MAX_LISTED_ALBUM_COUNT;
	return (
		<View role="group" aria-label={after.title} style={styles.card}>
			<Text role="heading" aria-level={2} variant="subheading">
				{t(`editing.repair.kinds.${kind}`)}
			</Text>
			<View style={styles.comparison}>
				<View style={styles.side}>
					<Text variant="caption" color="secondary">
						{t("editing.repair.before")}
					</Text>
					{before.slice(0, MAX_LISTED_ALBUM_COUNT).map((album) => (
						<AlbumPreview key={album.albumId} album={album} />
					))}
					{unlistedCount > 0 && (
						<Text color="secondary">
							{t("editing.repair.more", { count: unlistedCount })}
						</Text>
					)}
				</View>
				<View style={styles.side}>
					<Text variant="caption" color="secondary">
						{t("editing.repair.after")}
					</Text>
					<AlbumPreview album={after} />
					<Text color="secondary">
						{t("editing.repair.changedFields", {
							count: repairs.length,
							fields: [...fieldNames]
								.map((name) => t(`editing.fields.${name}`))
								.join(", "),
						})}
					</Text>
				</View>
			</View>
			<View style={styles.buttons}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		gap: 16,
		padding: 16,
		borderRadius: RADII.card,
		backgroundColor: theme.colors.fill,
	},
	comparison: { flexDirection: "row", flexWrap: "wrap", gap: 16 },
	side: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 8 },
	album: { flexDirection: "row", alignItems: "center", gap: 12 },
	names: { flex: 1 },
	buttons: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: 12,
	},
}));

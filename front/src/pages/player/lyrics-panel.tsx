import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";
import { getNaturalAlignment } from "~/translations/text-direction";
import { DetailPanel, PanelEmptyState } from "./detail-panel";
import { PANEL_GUTTER } from "./panel-header";
import { TimedLyrics } from "./timed-lyrics";

const CONTENT_STYLE = { padding: PANEL_GUTTER };

function PlainLyrics({ lyrics }: { lyrics: string }) {
	return (
		<ScrollView tabIndex={0} contentContainerStyle={CONTENT_STYLE}>
			<Text
				selectable
				variant="heading"
				align={getNaturalAlignment(lyrics)}
				style={styles.plainText}
			>
				{lyrics}
			</Text>
		</ScrollView>
	);
}

export function LyricsPanel() {
	const { t } = useTranslation();
	return (
		<DetailPanel
			panel="lyrics"
			renderDetail={(track, { lyrics, lyricTimings }) =>
				lyrics ? (
					<View style={styles.fadedTop}>
						{lyricTimings ? (
							<TimedLyrics
								lyrics={lyrics}
								startTimesMs={lyricTimings}
							/>
						) : (
							<PlainLyrics lyrics={lyrics} />
						)}
					</View>
				) : (
					<PanelEmptyState
						icon="lyrics"
						title={t("player.lyrics.empty")}
						message={t("player.lyrics.emptyMessage")}
						action={{
							label: t("player.lyrics.add"),
							variant: "outlined",
							onPress: () =>
								router.push(
									`/tracks/${track.id}/edit?focus=lyrics`,
								),
						}}
					/>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	fadedTop: {
		flex: 1,
		_web: {
			maskImage: "linear-gradient(transparent, black 24px)",
		},
	},
	// Browsers would give every line the direction of the first.
	plainText: { lineHeight: 34, _web: { unicodeBidi: "plaintext" } },
});

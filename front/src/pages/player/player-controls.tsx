import type { Track } from "@cratewell/models/track";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlaybackBanner } from "~/components/player/playback-banner";
import { Scrubber } from "~/components/player/scrubber";
import { TransportControls } from "~/components/player/transport-controls";
import { VolumeControl } from "~/components/player/volume-control";
import { useAccount } from "~/hooks/use-client";
import { BREAKPOINTS, SIZES } from "~/theme/tokens";
import { formatSource } from "./format-source";
import { PanelButtons } from "./panel-buttons";
import { TrackHeading } from "./track-heading";
import { usePlayerLayout } from "./use-player-layout";

function CaptionedScrubber({ track }: { track: Track }) {
	const { t } = useTranslation();
	const { player } = useAccount();
	const source = useAtomValue(player.sourceAtom);
	const isWaiting = useAtomValue(player.statusAtom) === "waitingForNetwork";
	const format =
		source?.trackId === track.id ? formatSource(track, source) : undefined;
	return (
		<Scrubber
			track={track}
			caption={isWaiting ? t("player.waitingForNetwork") : format}
		/>
	);
}

/** One strip under the artwork and the panel. It stays in place when a panel opens. */
export function WideControls({ track }: { track: Track }) {
	const { isShort } = usePlayerLayout();
	const hasVolume = useWindowDimensions().width >= BREAKPOINTS.xl;
	return (
		<View style={styles.strip(isShort)}>
			<View style={styles.wideBanner}>
				<PlaybackBanner />
			</View>
			<CaptionedScrubber track={track} />
			<View style={styles.stripRow}>
				<View style={styles.leading}>
					<View style={styles.wideHeading}>
						<TrackHeading track={track} />
					</View>
				</View>
				<View style={styles.wideTransport}>
					<TransportControls size={isShort ? "medium" : "large"} />
				</View>
				<View style={styles.trailing}>
					<PanelButtons track={track} />
					{hasVolume && <VolumeControl sliderWidth={80} />}
				</View>
			</View>
		</View>
	);
}

interface StackedControlsProps {
	track: Track;
	hasHeading: boolean;
}

export function StackedControls({ track, hasHeading }: StackedControlsProps) {
	const { arrangement, isShort } = usePlayerLayout();

	const column = (
		<View style={styles.column(isShort)}>
			<PlaybackBanner />
			<View>
				{hasHeading && <TrackHeading track={track} />}
				<CaptionedScrubber track={track} />
			</View>
			<View style={styles.buttonRow}>
				<TransportControls size={isShort ? "medium" : "large"} />
			</View>
			<View style={styles.buttonRow}>
				<PanelButtons track={track} />
			</View>
		</View>
	);
	if (arrangement === "portrait") return column;
	// Beside the artwork, nothing can give up height to a banner or to large text.
	return (
		<ScrollView
			alwaysBounceVertical={false}
			style={styles.scroller}
			contentContainerStyle={CENTERED_CONTENT}
		>
			{column}
		</ScrollView>
	);
}

const CENTERED_CONTENT = { flexGrow: 1, justifyContent: "center" } as const;

const styles = StyleSheet.create({
	strip: (isShort: boolean) => ({
		gap: isShort ? 6 : 12,
		paddingHorizontal: 24,
		paddingBottom: isShort ? 12 : 28,
	}),
	stripRow: { flexDirection: "row", alignItems: "center", gap: 16 },
	wideBanner: { width: SIZES.form, alignSelf: "center" },
	leading: { flex: 1, alignItems: "flex-start" },
	wideHeading: { maxWidth: "100%", paddingRight: 12 },
	wideTransport: { width: { xs: 280, xl: 328 } },
	trailing: { flex: 1, flexDirection: "row", justifyContent: "flex-end" },
	scroller: { flex: 1 },
	column: (isShort: boolean) => ({
		gap: isShort ? 8 : 24,
		paddingHorizontal: 24,
		paddingTop: 8,
		paddingBottom: isShort ? 8 : 16,
	}),
	// Lines the outer glyphs up with the ends of the scrubber.
	buttonRow: { marginHorizontal: -12 },
});

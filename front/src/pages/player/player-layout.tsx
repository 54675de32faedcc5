import { Slot, usePathname } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { findPanel, isPlayerPath } from "~/components/player/player-routes";
import { Screen } from "~/components/screen";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { EmptyState } from "~/primitives/empty-state";
import { OverlayHost } from "~/primitives/overlay/overlay-host";
import { formatFacts } from "~/translations/format";
import { ArtworkStage, MAX_ARTWORK_SIZE } from "./artwork-stage";
import { StackedControls, WideControls } from "./player-controls";
import { TopBar } from "./top-bar";
import { useMinimize } from "./use-minimize";
import { type Arrangement, usePlayerLayout } from "./use-player-layout";

const MARGIN = 24;
const COLUMN_WIDTH = MAX_ARTWORK_SIZE + 2 * MARGIN;
const MAX_WIDTHS = {
	portrait: COLUMN_WIDTH,
	landscape: 960,
	wide: 2 * COLUMN_WIDTH,
};

/** Keeps its value while another screen, such as the track editor, covers the player. */
function useOpenPanel() {
	const pathname = usePathname();
	const [playerPath, setPlayerPath] = useState(pathname);
	if (pathname !== playerPath && isPlayerPath(pathname))
		setPlayerPath(pathname);
	return findPanel(playerPath);
}

/** Now Playing. The child route is the panel: it takes the artwork's place, or sits beside it on wide screens. */
export function PlayerLayout() {
	const { t } = useTranslation();
	const { player } = useAccount();
	const track = useAtomValue(player.currentTrackAtom);
	const isRestored = useAtomValue(player.isRestoredAtom);
	const backdropColors = useCoverColors(track?.id);
	const panel = useOpenPanel();
	const { bottom } = useSafeAreaInsets();
	const { arrangement, isShort } = usePlayerLayout();
	const { minimizePlayer, createSwipe, slideStyle } = useMinimize();
	const isPanelOpen = panel !== undefined;
	const isWide = arrangement === "wide";
	// In portrait, a panel also takes the place of the track's heading.
	const isTitleInTopBar = isPanelOpen && arrangement === "portrait";

	return (
		<Animated.View
			role="main"
			onAccessibilityEscape={minimizePlayer}
			style={slideStyle}
		>
			<Screen
				title={t(panel ? `player.${panel}.title` : "player.nowPlaying")}
				backdropColors={backdropColors}
			>
				<GestureDetector gesture={createSwipe()}>
					<View collapsable={false}>
						<TopBar
							track={track}
							subtitle={
								isTitleInTopBar
									? formatFacts(track?.title, track?.artist)
									: track?.album
							}
							onMinimize={minimizePlayer}
						/>
					</View>
				</GestureDetector>
				<View style={styles.body(arrangement, bottom)}>
					<View style={styles.stage}>
						{!track && isRestored && (
							<EmptyState
								icon="song"
								title={t("player.empty.title")}
								message={t("player.empty.message")}
								action={{
									label: t("player.empty.action"),
									onPress: minimizePlayer,
								}}
							/>
						)}
						{track && (isWide || !isPanelOpen) && (
							<GestureDetector gesture={createSwipe()}>
								<View
									collapsable={false}
									style={styles.artwork(isShort)}
								>
									<ArtworkStage trackId={track.id} />
								</View>
							</GestureDetector>
						)}
						<View
							style={[
								styles.panel(isWide),
								!(track && isPanelOpen) && styles.hidden,
							]}
						>
							<Slot />
						</View>
						{/* Toasts sit at the bottom of their parent, which here is clear of the controls. */}
						<OverlayHost />
					</View>
					{track && isWide && <WideControls track={track} />}
					{track && !isWide && (
						<StackedControls
							track={track}
							hasHeading={!isTitleInTopBar}
						/>
					)}
				</View>
			</Screen>
		</Animated.View>
	);
}

/** The /now-playing route: the layout alone, with no panel. */
export function NoPanel() {
	return null;
}

const styles = StyleSheet.create({
	body: (arrangement: Arrangement, paddingBottom: number) => ({
		flex: 1,
		flexDirection: arrangement === "landscape" ? "row" : "column",
		alignSelf: "center",
		width: "100%",
		maxWidth: MAX_WIDTHS[arrangement],
		paddingBottom,
	}),
	stage: { flex: 1, flexDirection: "row" },
	artwork: (isShort: boolean) => ({
		flex: 1,
		paddingHorizontal: MARGIN,
		paddingTop: isShort ? 4 : 12,
		paddingBottom: isShort ? 12 : 20,
	}),
	panel: (isWide: boolean) => ({
		flex: 1,
		alignSelf: "center",
		height: "100%",
		maxHeight: isWide ? COLUMN_WIDTH : undefined,
		_web: { maskImage: "linear-gradient(to top, transparent, black 28px)" },
	}),
	hidden: { display: "none" },
});

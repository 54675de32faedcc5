import type { Track } from "@cratewell/models/track";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLayout } from "~/hooks/use-layout";
import { IconButton } from "~/primitives/icon-button";
import { ExpandButton } from "./expand-button";
import { FavoriteButton } from "./favorite-button";
import { NOW_PLAYING_PATH } from "./player-routes";
import { Scrubber } from "./scrubber";
import { TransportControls } from "./transport-controls";
import { VolumeControl } from "./volume-control";

/** In a narrower bar the scrubber gets a row of its own. */
const MIN_SINGLE_ROW_WIDTH = 1_000;
const LINKED_PANELS = ["lyrics", "queue"] as const;

/** The docked player of wide screens. */
export function PlayerBar({ track }: { track: Track }) {
	const { t } = useTranslation();
	const isSingleRow = useLayout().contentWidth >= MIN_SINGLE_ROW_WIDTH;
	const scrubber = <Scrubber track={track} isInline />;
	return (
		<>
			<View style={styles.row}>
				<View style={styles.track(isSingleRow)}>
					<ExpandButton
						track={track}
						coverSize={52}
						onPress={() => router.navigate(NOW_PLAYING_PATH)}
					/>
					{isSingleRow && (
						<FavoriteButton track={track} iconSize={20} />
					)}
				</View>
				<TransportControls size="small" />
				{isSingleRow && scrubber}
				<View style={styles.tools(isSingleRow)}>
					{LINKED_PANELS.map((panel) => (
						<IconButton
							key={panel}
							icon={panel}
							iconSize={22}
							color="secondary"
							label={t(`player.${panel}.title`)}
							onPress={() => router.navigate(`/${panel}`)}
						/>
					))}
					<VolumeControl sliderWidth={isSingleRow ? 88 : 56} />
				</View>
			</View>
			{!isSingleRow && <View style={styles.scrubberRow}>{scrubber}</View>}
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 4 },
	track: (isSingleRow: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		...(isSingleRow ? { width: "26%", maxWidth: 360 } : { flex: 1 }),
	}),
	tools: (isSingleRow: boolean) => ({
		flexDirection: "row",
		justifyContent: "flex-end",
		paddingRight: 16,
		...(isSingleRow ? {} : { flex: 1, minWidth: 216 }),
	}),
	scrubberRow: {
		flexDirection: "row",
		marginTop: -12,
		marginBottom: -6,
		paddingHorizontal: 8,
	},
});

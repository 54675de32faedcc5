import type { Track } from "@cratewell/models/track";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useChapters } from "~/components/player/use-chapters";
import { ROW_PADDING, Row } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { VirtualList } from "~/primitives/virtual-list";
import { formatClockTime } from "~/translations/format";
import { DetailPanel, PanelEmptyState } from "./detail-panel";
import { PANEL_GUTTER, PanelHeader } from "./panel-header";
import { useActiveIndex } from "./use-active-index";

const ROW_HEIGHT = 52;

function ChapterList({ track }: { track: Track }) {
	const { t } = useTranslation();
	const { player } = useAccount();
	const { chapters, startTimesMs } = useChapters(track);
	const activeIndex = useActiveIndex(startTimesMs);
	return (
		<>
			<PanelHeader
				title={t("player.chapters.title")}
				detail={t("player.position", {
					position: Math.max(1, activeIndex + 1),
					total: chapters.length,
				})}
			/>
			<VirtualList
				items={chapters}
				getKey={(_, index) => String(index)}
				itemHeight={ROW_HEIGHT}
				paddingHorizontal={PANEL_GUTTER - ROW_PADDING}
				renderItem={(chapter, index) => {
					const isActive = index === activeIndex;
					const title =
						chapter.title ||
						t("player.chapters.untitled", { number: index + 1 });
					const startTime = formatClockTime(chapter.startMs);
					return (
						<Row
							title={title}
							label={`${title}, ${startTime}`}
							aria-current={isActive}
							isHighlighted={isActive}
							minHeight={ROW_HEIGHT}
							leading={
								<View style={styles.number}>
									{isActive ? (
										<Icon name="sound" size={20} isFilled />
									) : (
										<Text color="secondary" isTabular>
											{index + 1}
										</Text>
									)}
								</View>
							}
							trailing={
								<Text color="secondary" isTabular>
									{startTime}
								</Text>
							}
							onPress={() => player.playFrom(chapter.startMs)}
						/>
					);
				}}
			/>
		</>
	);
}

export function ChaptersPanel() {
	const { t } = useTranslation();
	return (
		<DetailPanel
			panel="chapters"
			renderDetail={(track, { chapters }) =>
				chapters ? (
					<ChapterList track={track} />
				) : (
					<PanelEmptyState
						icon="chapters"
						title={t("player.chapters.empty")}
						message={t("player.chapters.emptyMessage")}
					/>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	number: { minWidth: 24, alignItems: "center" },
});

import type { QueueEntry } from "@cratewell/state/queue/queue";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "~/actions/action";
import { createMoveActions } from "~/actions/reorder";
import { openTrackMenu } from "~/actions/track-menu";
import { TrackRow } from "~/components/items/track-row";
import { TWO_LINE_ROW_LAYOUT } from "~/components/items/track-row-layout";
import { ROW_PADDING } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { Chip } from "~/primitives/chip";
import { ReorderableList } from "~/primitives/reorderable-list";
import { PANEL_GUTTER, PanelHeader } from "./panel-header";

const ROW_LAYOUT = { ...TWO_LINE_ROW_LAYOUT, height: 64, coverSize: 48 };

const getEntryKey = ({ id }: QueueEntry) => `entry-${id}`;

export function QueuePanel() {
	const { t } = useTranslation();
	const account = useAccount();
	const { player, library } = account;
	const { entries, index: currentIndex } = useAtomValue(player.queueAtom);
	if (entries.length === 0) return null;

	function openEntryMenu(
		entry: QueueEntry,
		index: number,
		event: GestureResponderEvent,
	) {
		const moveTo = (toIndex: number) => player.moveEntry(entry.id, toIndex);
		const playNext: Action = {
			label: t("player.playNext"),
			icon: "playNext",
			run: () =>
				moveTo(index < currentIndex ? currentIndex : currentIndex + 1),
		};
		const remove: Action = {
			label: t("player.queue.remove"),
			icon: "remove",
			run: () => player.removeEntry(entry.id),
		};
		openTrackMenu(account, entry.trackId, event, {
			isAboveTabs: true,
			queueActions:
				index === currentIndex ? [remove] : [playNext, remove],
			listActions: createMoveActions(index, entries.length, moveTo),
		});
	}

	return (
		<View
			role="region"
			aria-label={t("player.queue.title")}
			style={styles.panel}
		>
			<PanelHeader
				title={t("player.queue.title")}
				detail={t("player.position", {
					position: currentIndex + 1,
					total: entries.length,
				})}
			>
				{currentIndex < entries.length - 1 && (
					<Chip
						label={t("player.queue.clearUpcoming")}
						onPress={() => player.clearUpcoming()}
					/>
				)}
			</PanelHeader>
			<ReorderableList
				items={entries}
				getKey={getEntryKey}
				getLabel={({ trackId }) =>
					library.getTrack(trackId)?.title ?? ""
				}
				initialIndex={currentIndex}
				paddingBottom={PANEL_GUTTER}
				paddingHorizontal={PANEL_GUTTER - ROW_PADDING}
				onMove={({ id }, toIndex) => player.moveEntry(id, toIndex)}
				onRemove={({ id }) => player.removeEntry(id)}
				renderItem={(entry, index) => (
					<TrackRow
						trackId={entry.trackId}
						index={index}
						layout={ROW_LAYOUT}
						isCurrent={index === currentIndex}
						onPress={() => player.jumpToEntry(entry.id)}
						onOpenMenu={(_, event) =>
							openEntryMenu(entry, index, event)
						}
					/>
				)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ panel: { flex: 1 } });

import { useCallback } from "react";
import type { GestureResponderEvent } from "react-native";
import type { Action } from "~/actions/action";
import { openTrackMenu } from "~/actions/track-menu";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { ItemView } from "~/primitives/item-parts/item-parts";
import { VirtualList } from "~/primitives/virtual-list";
import type { ListFrameProps } from "~/primitives/virtual-list-props";
import { TrackRow } from "../items/track-row";
import {
	selectRowLayout,
	type TrackRowLayout,
} from "../items/track-row-layout";
import { LIST_HEADING_HEIGHT, ListHeading } from "../list-heading";
import { ROW_PADDING } from "../row";
import { SELECTION_BAR_HEIGHT, SelectionBar } from "./selection-bar";
import { useSelection } from "./use-selection";

interface TrackListProps extends ListFrameProps {
	trackIds: readonly string[];
	/** One key for each row, for a list that can hold a track twice. Defaults to `trackIds`. */
	rowKeys?: readonly string[];
	rowLayout?: TrackRowLayout;
	/** The heading above each row that starts a group, by row key. */
	headings?: ReadonlyMap<string | undefined, string>;
	/** The album whose page this is, which the rows' menus do not link to. */
	albumId?: string;
	/** The list's own commands for some of its rows, such as Remove from playlist. Keep it stable. */
	createListActions?(rowKeys: readonly string[]): Action[];
	/** Called when a row starts playback. Keep it stable. */
	onPlay?(): void;
	/** Multi-select ends whenever this changes. */
	selectionResetKey?: string;
}

/** Tracks that play from the pressed row on, with their menus and multi-select. */
export function TrackList({
	trackIds,
	rowKeys = trackIds,
	rowLayout,
	headings,
	albumId,
	createListActions,
	onPlay,
	selectionResetKey,
	footer,
	...props
}: TrackListProps) {
	const account = useAccount();
	const { contentWidth, gutter } = useLayout();
	const { selectedKeys, commands } = useSelection(rowKeys, selectionResetKey);
	const isSelecting = selectedKeys !== null;
	const layout = rowLayout ?? selectRowLayout(contentWidth);

	const pressRow = useCallback(
		(index: number, { nativeEvent }: GestureResponderEvent) => {
			const isHeld = (modifier: string) =>
				Reflect.get(nativeEvent, modifier);
			if (isHeld("shiftKey")) commands.selectRange(index);
			else if (isSelecting || isHeld("ctrlKey") || isHeld("metaKey"))
				commands.toggleRow(index);
			else {
				account.player.playTracks(trackIds, index);
				onPlay?.();
			}
		},
		[account, trackIds, commands, isSelecting, onPlay],
	);
	const openRowMenu = useCallback(
		(index: number, event: GestureResponderEvent) =>
			openTrackMenu(account, trackIds[index] as string, event, {
				currentAlbumId: albumId,
				listActions: createListActions?.(
					rowKeys.slice(index, index + 1),
				),
				onSelect: isSelecting
					? undefined
					: () => commands.toggleRow(index),
			}),
		[
			account,
			trackIds,
			rowKeys,
			albumId,
			createListActions,
			commands,
			isSelecting,
		],
	);
	const getRowHeight = useCallback(
		(key: string) =>
			layout.height + (headings?.has(key) ? LIST_HEADING_HEIGHT : 0),
		[layout, headings],
	);

	function renderRow(key: string, index: number) {
		const trackId = trackIds[index] as string;
		const heading = headings?.get(key);
		return (
			<>
				{heading ? <ListHeading title={heading} /> : null}
				<TrackRow
					trackId={trackId}
					index={index}
					layout={layout}
					isSelected={selectedKeys?.has(key)}
					onPress={pressRow}
					onOpenMenu={openRowMenu}
				/>
			</>
		);
	}

	function renderSelectionBar(keys: ReadonlySet<string>) {
		// Rows that left the list while selected do not count.
		const listedKeys = rowKeys.filter((key) => keys.has(key));
		return (
			<SelectionBar
				trackIds={trackIds.filter((_, index) =>
					keys.has(rowKeys[index] as string),
				)}
				isAllSelected={listedKeys.length === rowKeys.length}
				listActions={createListActions?.(listedKeys) ?? []}
				commands={commands}
				trailingInset={props.trailingInset}
			/>
		);
	}

	return (
		<ItemView style={CONTAINER_STYLE}>
			{/* First, so that the keyboard reaches it without passing every row. */}
			{selectedKeys && renderSelectionBar(selectedKeys)}
			<VirtualList
				{...props}
				items={rowKeys}
				getKey={String}
				itemHeight={headings ? getRowHeight : layout.height}
				paddingHorizontal={gutter - ROW_PADDING}
				renderItem={renderRow}
				footer={
					<ItemView
						style={{
							paddingBottom: isSelecting
								? SELECTION_BAR_HEIGHT
								: 0,
						}}
					>
						{footer}
					</ItemView>
				}
			/>
		</ItemView>
	);
}

const CONTAINER_STYLE = { position: "relative", flex: 1 } as const;

import type { Track } from "@cratewell/models/track";
import { t } from "i18next";
import { memo } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsDownloaded, useIsUnavailable } from "~/hooks/use-downloads";
import { useIsCurrentTrack } from "~/hooks/use-is-current-track";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { Icon } from "~/primitives/icon";
import { ItemText, ItemView } from "~/primitives/item-parts/item-parts";
import { RADII } from "~/theme/tokens";
import { formatFacts } from "~/translations/format";
import { DownloadMark } from "../downloads/download-mark";
import { ROW_PADDING, Row } from "../row";
import { TrackCell } from "./track-columns";
import { TrackCover } from "./track-cover";
import { type TrackRowLayout, TWO_LINE_ROW_LAYOUT } from "./track-row-layout";

const NUMBER_STYLE = { minWidth: 24, alignItems: "center" } as const;

interface TrackRowProps {
	trackId: string;
	/** Passed to the handlers, so that a list gives all its rows the same two. */
	index: number;
	layout?: TrackRowLayout;
	/** Marks the playing row. By default, every row of the playing track is marked. */
	isCurrent?: boolean;
	/** Undefined unless the list is selecting. */
	isSelected?: boolean;
	onPress(index: number, event: GestureResponderEvent): void;
	onOpenMenu?(index: number, event: GestureResponderEvent): void;
}

interface LeadingProps extends Pick<TrackRowProps, "isCurrent" | "isSelected"> {
	track: Track;
	coverSize: number | null;
	isUnavailable: boolean;
}

/** The cover or track number, with the playing mark. The check box replaces a number, and precedes a cover. */
function Leading({
	track,
	coverSize,
	isCurrent,
	isSelected,
	isUnavailable,
}: LeadingProps) {
	const mark =
		isSelected === undefined ? (
			isCurrent && <Icon name="sound" size={20} isFilled />
		) : (
			<Icon
				name={isSelected ? "checked" : "unchecked"}
				isFilled={isSelected}
			/>
		);
	if (coverSize === null)
		return (
			<ItemView style={NUMBER_STYLE}>
				{mark || (
					<ItemText color="secondary" isTabular>
						{track.trackNo ?? "–"}
					</ItemText>
				)}
			</ItemView>
		);
	const cover = (
		<TrackCover
			trackId={track.id}
			size={coverSize}
			hasInitials={!isCurrent}
		/>
	);
	if (isSelected !== undefined)
		return (
			<>
				{mark}
				{cover}
			</>
		);
	return (
		<>
			{cover}
			{(mark || isUnavailable) && (
				<View style={styles.coverOverlay(coverSize)}>{mark}</View>
			)}
		</>
	);
}

export const TrackRow = memo(function TrackRow({
	trackId,
	index,
	layout = TWO_LINE_ROW_LAYOUT,
	isCurrent: isCurrentRow,
	isSelected,
	onPress,
	onOpenMenu,
}: TrackRowProps) {
	const track = useLibrarySelector((library) => library.getTrack(trackId));
	const isCurrentTrack = useIsCurrentTrack(trackId);
	const isCurrent = isCurrentRow ?? isCurrentTrack;
	const isUnavailable = useIsUnavailable(trackId);
	const isDownloaded = useIsDownloaded(trackId);
	if (!track) return null;
	const subtitle = isUnavailable ? t("downloads.unavailable") : track.artist;
	return (
		<Row
			role={isSelected === undefined ? "button" : "checkbox"}
			aria-checked={isSelected}
			aria-current={isCurrent}
			label={`${track.title}, ${subtitle}`}
			accessibilityHint={formatFacts(
				track.isFavorite && t("library.isFavorite"),
				isDownloaded && t("downloads.status.downloaded"),
			)}
			title={track.title}
			subtitle={
				layout.hasArtistSubtitle || isUnavailable ? subtitle : undefined
			}
			isDimmed={isUnavailable}
			minHeight={layout.height}
			isHighlighted={isSelected === undefined && isCurrent}
			leading={
				<Leading
					track={track}
					coverSize={layout.coverSize}
					isUnavailable={isUnavailable}
					isCurrent={isCurrent}
					isSelected={isSelected}
				/>
			}
			marks={
				<>
					{track.isFavorite && (
						<Icon
							name="favorite"
							size={14}
							color="secondary"
							isFilled
						/>
					)}
					<DownloadMark trackId={trackId} />
				</>
			}
			trailing={layout.columns.map((column) => (
				<TrackCell key={column.sort} track={track} column={column} />
			))}
			onPress={(event) => onPress(index, event)}
			onContextMenu={onOpenMenu && ((event) => onOpenMenu(index, event))}
		/>
	);
});

const styles = StyleSheet.create((theme) => ({
	coverOverlay: (size: number) => ({
		position: "absolute",
		left: ROW_PADDING,
		width: size,
		height: size,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.base,
		backgroundColor: theme.colors.glass,
	}),
}));

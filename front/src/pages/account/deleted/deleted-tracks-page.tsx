import {
	DELETED_TRACK_RETENTION_DAYS,
	type DeletedTrack,
} from "@cratewell/models/deleted-track";
import { millisecondsInDay } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Cover } from "~/components/cover";
import { openMenu } from "~/components/menu";
import { ROW_PADDING, Row } from "~/components/row";
import { Screen, ScreenHeader } from "~/components/screen";
import { useUser } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { Text } from "~/primitives/text";
import { VirtualList } from "~/primitives/virtual-list";
import { SIZES } from "~/theme/tokens";
import { formatBytes, formatFacts } from "~/translations/format";
import { QueryFallback } from "../query-fallback";
import { useDeletedTracks } from "./use-deleted-tracks";

function countDaysLeft({ expiresAt }: DeletedTrack): number {
	return Math.max(
		1,
		Math.round((Date.parse(expiresAt) - Date.now()) / millisecondsInDay),
	);
}

function renderCover({ artworkKey, album }: DeletedTrack) {
	return (
		<Cover artworkKey={artworkKey} name={album} size={SIZES.rowArtwork} />
	);
}

export function DeletedTracksPage() {
	const { t } = useTranslation();
	const { gutter } = useLayout();
	const quota = formatBytes(useUser().quotaBytes);
	const { query, isRestoring, restoreTracks, purgeTracks } =
		useDeletedTracks();
	const tracks = query.data ?? [];
	const days = DELETED_TRACK_RETENTION_DAYS;

	function openTrackMenu(track: DeletedTrack, event: GestureResponderEvent) {
		const albumTracks = tracks.filter(
			({ albumKey }) => albumKey === track.albumKey,
		);
		openMenu(
			{
				title: track.title,
				subtitle: formatFacts(
					track.album,
					formatBytes(track.sizeBytes),
				),
				cover: renderCover(track),
				groups: [
					[
						{
							label: t("account.deleted.restore"),
							icon: "retry",
							run: () => restoreTracks([track]),
						},
						albumTracks.length > 1 && {
							label: t("account.deleted.restoreAlbum", {
								count: albumTracks.length,
							}),
							icon: "album",
							run: () => restoreTracks(albumTracks),
						},
					],
					[
						{
							label: t("account.deleted.purge"),
							icon: "delete",
							isDestructive: true,
							run: () => purgeTracks([track]),
						},
					],
				],
			},
			event,
		);
	}

	function renderTrack(track: DeletedTrack) {
		return (
			<Row
				leading={renderCover(track)}
				title={track.title}
				subtitle={formatFacts(
					t("account.deleted.daysLeft", {
						count: countDaysLeft(track),
					}),
					track.artist,
				)}
				onPress={(event) => openTrackMenu(track, event)}
				onContextMenu={(event) => openTrackMenu(track, event)}
			/>
		);
	}

	const header = (
		<View style={styles.header}>
			<Text color="secondary">
				{t("account.deleted.introduction", { days, quota })}
			</Text>
			<View style={styles.buttons}>
				<Button
					label={t("account.deleted.restoreAll")}
					isBusy={isRestoring}
					onPress={() => restoreTracks(tracks)}
					style={styles.button}
				/>
				<Button
					variant="outlined"
					label={t("account.deleted.purgeAll")}
					onPress={() => purgeTracks(tracks)}
					style={styles.button}
				/>
			</View>
		</View>
	);
	const emptyState = (
		<EmptyState
			icon="delete"
			title={t("account.deleted.emptyTitle")}
			message={t("account.deleted.emptyMessage", { days })}
		/>
	);

	return (
		<Screen title={t("account.deleted.title")}>
			<ScreenHeader title={t("account.deleted.title")} hasBackButton />
			<VirtualList
				items={tracks}
				getKey={(track) => track.id}
				renderItem={renderTrack}
				itemHeight={SIZES.row}
				paddingHorizontal={gutter - ROW_PADDING}
				header={tracks.length > 0 ? header : null}
				empty={
					query.data ? emptyState : <QueryFallback query={query} />
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { gap: 16, paddingHorizontal: ROW_PADDING, paddingBottom: 16 },
	buttons: { maxWidth: SIZES.form, flexDirection: "row", gap: 12 },
	button: { flex: 1 },
});

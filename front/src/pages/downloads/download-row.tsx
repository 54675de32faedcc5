import { ApiError } from "@cratewell/api/api-error";
import type { Download } from "@cratewell/state/downloads/download-index";
import { t } from "i18next";
import { useAtomValue } from "jotai";
import { memo } from "react";
import type { GestureResponderEvent } from "react-native";
import { type Action, runCommand } from "~/actions/action";
import { createDownloadAction, saveDownloadedFile } from "~/actions/download";
import { openTrackMenu } from "~/actions/track-menu";
import { Cover } from "~/components/cover";
import { DownloadMark } from "~/components/downloads/download-mark";
import { TrackCover } from "~/components/items/track-cover";
import { MenuButton, Row } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { useIsCurrentTrack } from "~/hooks/use-is-current-track";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { SIZES } from "~/theme/tokens";
import { formatBytes, formatFacts } from "~/translations/format";

function RowButton({ icon, label, run }: Action) {
	return (
		<IconButton
			icon={icon}
			iconSize={22}
			color="secondary"
			label={label}
			onPress={() => runCommand(run)}
		/>
	);
}

function RemoveButton({ trackId, title }: { trackId: string; title: string }) {
	const { run } = createDownloadAction(
		useAccount(),
		{ trackIds: [trackId] },
		"downloaded",
	);
	return (
		<RowButton
			icon="remove"
			label={t("downloads.removeTrack", { title })}
			run={run}
		/>
	);
}

interface DownloadedRowProps {
	download: Download;
	isWideLayout: boolean;
	onPlay(trackId: string): void;
}

export const DownloadedRow = memo(function DownloadedRow({
	download: { trackId, sizeBytes },
	isWideLayout,
	onPlay,
}: DownloadedRowProps) {
	const account = useAccount();
	const track = useLibrarySelector((library) => library.getTrack(trackId));
	const isCurrent = useIsCurrentTrack(trackId);
	if (!track) return null;
	const size = formatBytes(sizeBytes);
	const showMenu = (event: GestureResponderEvent) =>
		openTrackMenu(account, trackId, event);
	return (
		<Row
			label={`${track.title}, ${track.artist}, ${size}`}
			title={track.title}
			subtitle={
				isWideLayout
					? formatFacts(track.artist, track.album)
					: formatFacts(size, track.artist)
			}
			leading={<TrackCover trackId={trackId} size={SIZES.rowArtwork} />}
			trailing={
				isWideLayout && (
					<Text color="secondary" isTabular>
						{size}
					</Text>
				)
			}
			aria-current={isCurrent}
			isHighlighted={isCurrent}
			onPress={() => onPlay(trackId)}
			onContextMenu={showMenu}
		>
			<RemoveButton trackId={trackId} title={track.title} />
			{isWideLayout && (
				<MenuButton name={track.title} onPress={showMenu} />
			)}
		</Row>
	);
});

function describeFailure(error: unknown): string {
	const isRefusal =
		error instanceof ApiError && error.code === "account_suspended";
	return isRefusal ? error.message : t("downloads.status.failed");
}

export const PendingRow = memo(function PendingRow({
	trackId,
}: {
	trackId: string;
}) {
	const { downloads, player } = useAccount();
	const track = useLibrarySelector((library) => library.getTrack(trackId));
	const failure = useAtomValue(downloads.progress.failuresAtom).get(trackId);
	if (!track) return null;
	return (
		<Row
			title={track.title}
			subtitle={failure ? describeFailure(failure) : track.artist}
			leading={<TrackCover trackId={trackId} size={SIZES.rowArtwork} />}
			trailing={<DownloadMark trackId={trackId} />}
			onPress={() => player.playTracks([trackId])}
		>
			<RowButton
				icon="close"
				label={t("downloads.cancelTrack", { title: track.title })}
				run={() => downloads.cancelDownload({ trackIds: [trackId] })}
			/>
		</Row>
	);
});

/** A download whose track the server no longer has. Pressing it saves the file. */
export function OnlyCopyRow({ download }: { download: Download }) {
	const account = useAccount();
	const { trackId, title, artist, album, artworkKey, sizeBytes } = download;
	return (
		<Row
			label={t("downloads.onlyCopies.save", { title })}
			title={title}
			subtitle={formatFacts(formatBytes(sizeBytes), artist)}
			leading={
				<Cover
					artworkKey={artworkKey}
					name={album}
					size={SIZES.rowArtwork}
				/>
			}
			trailing={<Icon name="saveFile" size={22} />}
			onPress={() =>
				runCommand(() => saveDownloadedFile(account, download))
			}
		>
			<RemoveButton trackId={trackId} title={title} />
		</Row>
	);
}

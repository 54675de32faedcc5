import { formatLyrics } from "@cratewell/models/lyrics";
import type { Track } from "@cratewell/models/track";
import { isInUnknownAlbum } from "@cratewell/state/library/album";
import { getAlbumId } from "@cratewell/state/library/albums";
import type { DetailState } from "@cratewell/state/library/detail-state";
import { useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import { createSaveTrackAction } from "~/actions/save-originals";
import { createDeleteAction } from "~/actions/track-editing";
import { MissingScreen } from "~/components/collection/missing-screen";
import { SettingButton, SettingsSection } from "~/components/settings";
import { useAccount } from "~/hooks/use-client";
import { useLeaveWhenRemoved } from "~/hooks/use-leave-when-removed";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { type EditableLyrics, EditForm } from "./edit-form";
import { FileDetails } from "./file-details";
import { ALL_TAGS } from "./tag-values";

function selectEditableLyrics(detail: DetailState): EditableLyrics {
	if (detail.status !== "ready") return { status: detail.status, text: "" };
	return detail.isOutdated
		? { status: "unavailable", text: "" }
		: { status: "ready", text: formatLyrics(detail) };
}

function TrackEditScreen({ track }: { track: Track }) {
	const { t } = useTranslation();
	const account = useAccount();
	const { albums, details } = account.library;
	const detail = useAtomValue(details.getDetailAtom(track.id));
	const album = isInUnknownAlbum(track)
		? undefined
		: albums.getAlbum(getAlbumId(track));
	const fileActions = [
		createSaveTrackAction(account, track.id),
		createDeleteAction(account, [track.id]),
	];
	return (
		<EditForm
			title={t("editing.editSongs", { count: 1 })}
			tracks={[track]}
			tags={ALL_TAGS}
			lyrics={selectEditableLyrics(detail)}
			albumTrackIds={album?.trackIds}
		>
			<SettingsSection title={t("editing.file.title")}>
				<FileDetails track={track} />
				{fileActions.map(({ label, icon, isDestructive, run }) => (
					<SettingButton
						key={label}
						label={label}
						icon={icon}
						isDestructive={isDestructive}
						onPress={() => runCommand(run)}
					/>
				))}
			</SettingsSection>
		</EditForm>
	);
}

export function TrackEditPage() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const track = useLibrarySelector((library) => library.getTrack(id));
	useLeaveWhenRemoved(track !== undefined);
	return track ? (
		<TrackEditScreen key={id} track={track} />
	) : (
		<MissingScreen />
	);
}

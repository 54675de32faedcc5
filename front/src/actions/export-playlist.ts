import { formatM3u8 } from "@cratewell/models/m3u";
import type { Account } from "@cratewell/state/client";
import { getFilePath } from "@cratewell/state/uploads/upload-job";
import { t } from "i18next";
import { saveTextFile } from "~/platform/save-text-file";
import type { Action } from "./action";

/** Each entry has the path that its file was uploaded from, so the list plays beside the originals. */
export function createExportPlaylistAction(
	{ library }: Account,
	{ name, trackIds }: { name: string; trackIds: readonly string[] },
): Action {
	function exportPlaylist() {
		const entries = trackIds.flatMap((trackId) => {
			const track = library.getTrack(trackId);
			return track ? { ...track, path: getFilePath(track) } : [];
		});
		return saveTextFile({
			name,
			extension: "m3u8",
			mimeType: "audio/x-mpegurl",
			text: formatM3u8(name, entries),
		});
	}
	return {
		label: t("uploads.exportPlaylist"),
		icon: "file",
		run: exportPlaylist,
	};
}

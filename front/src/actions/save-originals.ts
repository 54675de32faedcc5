import type { ExportRequest } from "@cratewell/models/export";
import type { Account } from "@cratewell/state/client";
import type { Album } from "@cratewell/state/library/album";
import { t } from "i18next";
import { saveRemoteFile } from "~/platform/save-remote-file";
import type { Action } from "./action";

export async function saveArchive(
	{ api, library }: Account,
	request: ExportRequest,
): Promise<void> {
	// The server builds the archive, so it needs this device's edits first.
	await library.flushOutbox();
	const { url } = await api.account.createExport(request);
	await saveRemoteFile(url);
}

export function createSaveTrackAction(
	{ api }: Account,
	trackId: string,
): Action {
	return {
		label: t("account.export.saveTrack"),
		icon: "saveFile",
		async run() {
			const { url } = await api.account.getOriginalLink(trackId);
			await saveRemoteFile(url);
		},
	};
}

export function createSaveAlbumAction(account: Account, album: Album): Action {
	return {
		label: t("account.export.saveAlbum"),
		icon: "saveFile",
		run: () => saveArchive(account, { albumTrackId: album.trackIds[0] }),
	};
}

import { AUDIO_FILE_TYPES } from "@cratewell/models/stream";
import type { Account } from "@cratewell/state/client";
import type { Download } from "@cratewell/state/downloads/download-index";
import type { Progress } from "@cratewell/state/downloads/download-progress";
import type { DownloadTarget } from "@cratewell/state/downloads/download-requests";
import { t } from "i18next";
import { saveLocalFile } from "~/platform/downloads/save-local-file";
import { requestConfirmation } from "~/primitives/overlay/confirm";
import { showToast } from "~/primitives/overlay/toast";
import type { Action } from "./action";

async function startDownload(
	{ downloads, store }: Account,
	target: DownloadTarget,
): Promise<void> {
	await downloads.requestDownload(target);
	const pauseReason = store.get(downloads.progress.pauseReasonAtom);
	if (pauseReason === "offline" || pauseReason === "cellular")
		showToast(t(`downloads.deferred.${pauseReason}`));
}

function confirmRemoval(
	{ library }: Account,
	{ trackIds, listId }: DownloadTarget,
): Promise<boolean> {
	const count = new Set(trackIds).size;
	const onlyCopyCount = trackIds.filter((id) => !library.getTrack(id)).length;
	return requestConfirmation({
		title: t("downloads.removal.title", { count }),
		message:
			onlyCopyCount > 0
				? t("downloads.removal.onlyCopies", { count: onlyCopyCount })
				: t(`downloads.removal.${listId ? "listMessage" : "message"}`, {
						count,
					}),
		confirmLabel: t("downloads.removal.confirm"),
		isDestructive: onlyCopyCount > 0,
	});
}

/** Asks first, unless one tap can bring the file back. */
async function removeDownload(
	account: Account,
	target: DownloadTarget,
): Promise<void> {
	const { downloads, library, store } = account;
	const { trackIds } = target;
	const isReversible =
		trackIds.length <= 1 &&
		trackIds.every((id) => library.getTrack(id)) &&
		!store.get(downloads.isOfflineAtom);
	if (isReversible || (await confirmRemoval(account, target)))
		await downloads.removeDownload(target);
}

export async function removeAllDownloads(account: Account): Promise<void> {
	const { downloads, store } = account;
	const trackIds = [...store.get(downloads.downloadedIdsAtom).keys()];
	if (await confirmRemoval(account, { trackIds }))
		await downloads.removeAllDownloads();
}

export async function saveDownloadedFile(
	{ downloads }: Account,
	{ trackId, title, format }: Download,
): Promise<void> {
	// It is never released, because the platform does not say when it has finished reading.
	const file = await downloads.openFile(trackId);
	if (file)
		await saveLocalFile(
			file.uri,
			`${title}.${AUDIO_FILE_TYPES[format].extension}`,
		);
}

/** Download, cancel, retry or remove, whichever fits the target's `status`. */
export function createDownloadAction(
	account: Account,
	target: DownloadTarget,
	status: Progress["status"] = account.store.get(
		account.downloads.progress.createTargetAtom(target),
	).status,
): Action {
	switch (status) {
		case "none":
			return {
				label: t(
					target.trackIds.length === 1
						? "downloads.download"
						: "downloads.downloadAll",
				),
				icon: "download",
				run: () => startDownload(account, target),
			};
		case "pending":
			return {
				label: t("downloads.cancel"),
				icon: "close",
				run: () => account.downloads.cancelDownload(target),
			};
		case "failed":
			return {
				label: t("downloads.retry"),
				icon: "retry",
				run: () => account.downloads.retryDownloads(),
			};
		case "downloaded":
			return {
				label: t("downloads.remove"),
				icon: "download",
				isIconFilled: true,
				run: () => removeDownload(account, target),
			};
	}
}

import { hasErrorCode } from "@cratewell/api/api-error";
import type { DeletedTrack } from "@cratewell/models/deleted-track";
import {
	fetchDeletedTracks,
	purgeDeletedTracks,
	restoreDeletedTracks,
} from "@cratewell/state/library/deleted-tracks";
import { t } from "i18next";
import { runCommand } from "~/actions/action";
import { PLANS_LINK } from "~/actions/upgrade";
import { useAccount } from "~/hooks/use-client";
import { requestConfirmation } from "~/primitives/overlay/confirm";
import { showToast } from "~/primitives/overlay/toast";
import { formatError, formatFacts, shortenTitle } from "~/translations/format";
import { useCommand, useScreenQuery } from "../queries";

function listIds(tracks: DeletedTrack[]): string[] {
	return tracks.map((track) => track.id);
}

function formatRestoreResult(
	restoredCount: number,
	duplicateCount: number,
): string {
	const restoredText = t("account.deleted.restored", {
		count: restoredCount,
	});
	const duplicatesText = t("account.deleted.duplicates", {
		count: duplicateCount,
	});
	if (duplicateCount === 0) return restoredText;
	return formatFacts(restoredCount > 0 && restoredText, duplicatesText);
}

export function useDeletedTracks() {
	const { api, library } = useAccount();
	const query = useScreenQuery(["deletedTracks"], () =>
		fetchDeletedTracks(api, library.albums),
	);

	const restoration = useCommand(async (tracks: DeletedTrack[]) => {
		try {
			const { restoredCount, duplicateCount } =
				await restoreDeletedTracks(api, listIds(tracks));
			showToast(formatRestoreResult(restoredCount, duplicateCount));
		} catch (error) {
			if (!hasErrorCode(error, "quota_exceeded")) throw error;
			showToast(formatError(error), {
				...PLANS_LINK,
				label: t("account.plans.title"),
			});
		} finally {
			await query.refetch();
		}
	});

	async function confirmAndPurge(tracks: DeletedTrack[]) {
		const isConfirmed = await requestConfirmation({
			title: t("account.deleted.purgeTitle", {
				count: tracks.length,
				title: shortenTitle(tracks[0]?.title),
			}),
			message: t("account.deleted.purgeMessage"),
			confirmLabel: t("account.deleted.purge"),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		// By id even for all of them, which spares a track that another device deleted meanwhile.
		await purgeDeletedTracks(api, listIds(tracks)).finally(() =>
			query.refetch(),
		);
	}

	return {
		query,
		isRestoring: restoration.isPending,
		restoreTracks: restoration.mutate,
		purgeTracks: (tracks: DeletedTrack[]) =>
			runCommand(() => confirmAndPurge(tracks)),
	};
}

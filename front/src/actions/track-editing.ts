import type { Account } from "@cratewell/state/client";
import { router } from "expo-router";
import { t } from "i18next";
import { atom } from "jotai";
import { requestConfirmation } from "~/primitives/overlay/confirm";
import { showToast } from "~/primitives/overlay/toast";
import { formatBytes, shortenTitle } from "~/translations/format";
import type { Action } from "./action";

/** The tracks that /tracks/edit edits. Thousands of ids would not fit in a URL. */
export const bulkEditTrackIdsAtom = atom<readonly string[]>([]);

export function createEditAction(
	{ store }: Account,
	trackIds: readonly string[],
): Action {
	return {
		label: t("editing.edit"),
		icon: "edit",
		run() {
			if (trackIds.length === 1)
				return router.push(`/tracks/${trackIds[0]}/edit`);
			store.set(bulkEditTrackIdsAtom, trackIds);
			router.push("/tracks/edit");
		},
	};
}

/** `run` asks first, and resolves to false if the user declines. */
export function createDeleteAction(
	{ library, store, userAtom }: Account,
	trackIds: readonly string[],
): Action {
	return {
		label: t("editing.deletion.action"),
		icon: "delete",
		isDestructive: true,
		async run() {
			const values = {
				count: trackIds.length,
				title: shortenTitle(library.getTrack(trackIds[0] ?? "")?.title),
			};
			const { usedBytes, quotaBytes } = store.get(userAtom);
			const isConfirmed = await requestConfirmation({
				title: t("editing.deletion.title", values),
				// Recently deleted holds one quota's worth, which a library over its quota exceeds.
				message:
					usedBytes > quotaBytes
						? t("editing.deletion.overQuotaMessage", {
								...values,
								quota: formatBytes(quotaBytes),
							})
						: t("editing.deletion.message", values),
				confirmLabel: t("editing.deletion.confirm"),
				isDestructive: true,
			});
			if (!isConfirmed) return false;
			await library.editor.deleteTracks(trackIds);
			showToast(t("editing.deletion.done", values));
			return true;
		},
	};
}

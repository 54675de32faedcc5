import type { LibraryEngine } from "@cratewell/state/library/library-engine";
import type { Operation } from "@cratewell/state/sync/operation";
import { t } from "i18next";
import { useAtomValue } from "jotai";
import { runCommand } from "~/actions/action";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import { formatSongCount } from "~/translations/cached-text";
import { shortenTitle } from "~/translations/format";
import type { BannerProps } from "../banner";

function describeRefusal(library: LibraryEngine, operation: Operation): string {
	if ("playlistId" in operation) return t("editing.refusal.playlist");
	if (!("trackIds" in operation) || operation.kind === "recordPlay")
		return t("editing.refusal.other");
	const { kind, trackIds } = operation;
	const track =
		trackIds.length === 1 ? library.getTrack(trackIds[0] ?? "") : undefined;
	const subject = track
		? t("editing.refusal.song", { title: shortenTitle(track.title) })
		: formatSongCount(trackIds.length);
	return t(`editing.refusal.${kind}`, { subject });
}

/** Shows the oldest edit that the server refused, with its reason, until it is dismissed. */
export function useRefusedEditBanner(): BannerProps | null {
	const { library } = useAccount();
	const [edit] = useAtomValue(library.outbox.refusedEditsAtom);
	if (!edit) return null;
	return {
		leading: <Icon name="warning" color="error" />,
		title: describeRefusal(library, edit.operation),
		// The message of a validation error names API fields.
		message:
			edit.code === "invalid_request"
				? t("editing.refusal.invalid")
				: edit.message,
		onDismiss: () =>
			runCommand(() => library.outbox.dismissRefusedEdit(edit.id)),
	};
}

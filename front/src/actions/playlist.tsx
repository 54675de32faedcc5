import type { Account } from "@cratewell/state/client";
import type { LibraryPlaylist } from "@cratewell/state/library/playlist-index";
import { router } from "expo-router";
import { t } from "i18next";
import { PlaylistNameForm } from "~/components/playlist/playlist-name-form";
import { PlaylistPicker } from "~/components/playlist/playlist-picker";
import { requestConfirmation } from "~/primitives/overlay/confirm";
import { openSheet } from "~/primitives/overlay/sheet-store";
import { showToast } from "~/primitives/overlay/toast";
import { shortenTitle } from "~/translations/format";
import { type Action, runCommand } from "./action";

export function openNewPlaylistSheet({ library }: Account): void {
	async function createPlaylist(name: string) {
		router.navigate(
			`/playlists/${await library.playlists.createPlaylist(name)}`,
		);
	}
	openSheet({
		title: t("library.playlists.create"),
		content: (
			<PlaylistNameForm
				submitLabel={t("library.playlists.createAction")}
				onSubmit={createPlaylist}
			/>
		),
	});
}

/** `run` resolves to false if the user chooses no playlist. */
export function createAddToPlaylistAction(trackIds: readonly string[]): Action {
	const label = t("library.playlists.addTo");
	return {
		label,
		icon: "addToPlaylist",
		run: () =>
			new Promise<boolean>((resolve) =>
				openSheet({
					title: label,
					content: (
						<PlaylistPicker
							trackIds={trackIds}
							onChoose={() => resolve(true)}
						/>
					),
					onClose: () => resolve(false),
				}),
			),
	};
}

export function createAddSongsAction(playlistId: string): Action {
	return {
		label: t("library.playlists.addSongs"),
		icon: "add",
		run: () => router.navigate(`/playlists/${playlistId}/add`),
	};
}

export function createEditPlaylistAction(playlistId: string): Action {
	return {
		label: t("library.playlists.edit"),
		icon: "edit",
		run: () => router.navigate(`/playlists/${playlistId}/edit`),
	};
}

export function createRenamePlaylistAction(
	{ library }: Account,
	playlist: LibraryPlaylist,
): Action {
	const label = t("library.playlists.rename");
	return {
		label,
		icon: "playlist",
		run: () =>
			openSheet({
				title: t("library.playlists.renameTitle"),
				content: (
					<PlaylistNameForm
						initialName={playlist.name}
						submitLabel={label}
						onSubmit={(name) =>
							library.playlists.renamePlaylist(playlist.id, name)
						}
					/>
				),
			}),
	};
}

export function createDeletePlaylistAction(
	{ library }: Account,
	{ id, name }: LibraryPlaylist,
): Action {
	const label = t("library.playlists.delete");
	return {
		label,
		icon: "delete",
		isDestructive: true,
		async run() {
			const isConfirmed = await requestConfirmation({
				title: t("library.playlists.deleteTitle", {
					name: shortenTitle(name),
				}),
				message: t("library.playlists.deleteMessage"),
				confirmLabel: label,
				isDestructive: true,
			});
			if (isConfirmed) await library.playlists.deletePlaylist(id);
		},
	};
}

export function createRemoveEntriesAction(
	{ library: { playlists } }: Account,
	playlistId: string,
	entryIds: readonly string[],
): Action {
	return {
		label: t("library.playlists.remove"),
		icon: "remove",
		async run() {
			const playlist = playlists.getPlaylist(playlistId);
			if (!playlist) return;
			const removedIds = new Set(entryIds);
			const entries = playlist.entries.filter(({ id }) =>
				removedIds.has(id),
			);
			await playlists.removeEntries(playlistId, entryIds);
			showToast(
				t("library.playlists.removed", {
					count: entries.length,
					name: shortenTitle(playlist.name),
				}),
				{
					label: t("editing.undo"),
					onPress: () =>
						runCommand(() =>
							playlists.restoreEntries(playlistId, entries),
						),
				},
			);
		},
	};
}

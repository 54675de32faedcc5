import { isWinningWrite } from "@cratewell/models/last-write-wins";
import { LIMITS } from "@cratewell/models/limits";
import type {
	PlaylistEdit,
	PlaylistEntriesEdit,
} from "@cratewell/models/playlist";
import { listEntryWrites } from "@cratewell/models/playlist-edit";
import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { Database } from "../database/database";
import { playlists } from "../database/schema/playlists";
import { resolveEditStamp } from "../sync/edit-stamps";
import { hasTombstone, insertTombstones } from "../sync/tombstones";
import {
	AccountLockService,
	type LockedAccount,
} from "../user/account-lock.service";
import {
	PlaylistFullException,
	PlaylistNotFoundException,
} from "./playlist.exceptions";
import { VISIBLE_ENTRY_COUNT, writeEntries } from "./playlist-entries";
import { PLAYLIST_JSON } from "./playlist-json";

function matchesPlaylist(userId: string, playlistId: string) {
	return and(eq(playlists.id, playlistId), eq(playlists.userId, userId));
}

async function findPlaylist(locked: LockedAccount, playlistId: string) {
	const [playlist] = await locked.transaction
		.select()
		.from(playlists)
		.where(matchesPlaylist(locked.account.id, playlistId));
	return playlist;
}

function updatePlaylist(
	locked: LockedAccount,
	playlistId: string,
	stamp: number,
	values: PgUpdateSetSource<typeof playlists>,
) {
	return locked.transaction
		.update(playlists)
		.set({
			...values,
			revision: locked.account.revision,
			updatedAt: sql`greatest(${playlists.updatedAt}, ${new Date(stamp)})`,
		})
		.where(matchesPlaylist(locked.account.id, playlistId))
		.returning({ entryCount: playlists.entryCount });
}

async function createPlaylist(
	locked: LockedAccount,
	playlistId: string,
	stamp: number,
	name: string,
): Promise<void> {
	if (await hasTombstone(locked, "playlist", playlistId))
		throw new PlaylistNotFoundException();
	const { rowCount } = await locked.transaction
		.insert(playlists)
		.values({
			id: playlistId,
			userId: locked.account.id,
			revision: locked.account.revision,
			name,
			nameStamp: stamp,
			createdAt: new Date(stamp),
			updatedAt: new Date(stamp),
		})
		.onConflictDoNothing();
	// The id belongs to another account.
	if (rowCount === 0) throw new PlaylistNotFoundException();
}

@Injectable()
export class PlaylistService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
	) {}

	/** Returns the Playlist as JSON text. */
	async getPlaylistJson(userId: string, playlistId: string): Promise<string> {
		const [playlist] = await this.database.orm
			.select({ json: PLAYLIST_JSON })
			.from(playlists)
			.where(matchesPlaylist(userId, playlistId));
		if (!playlist) throw new PlaylistNotFoundException();
		return playlist.json;
	}

	/** Creates or renames a playlist. */
	savePlaylist(
		userId: string,
		playlistId: string,
		edit: PlaylistEdit,
	): Promise<void> {
		const { name } = edit;
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const stamp = await resolveEditStamp(locked, [playlistId], edit);
			const stored = await findPlaylist(locked, playlistId);
			if (!stored) {
				await createPlaylist(locked, playlistId, stamp, name);
			} else if (
				isWinningWrite(
					{ stamp, value: name },
					{ stamp: stored.nameStamp, value: stored.name },
				)
			) {
				await updatePlaylist(locked, playlistId, stamp, {
					name,
					nameStamp: stamp,
				});
			}
		});
	}

	editEntries(
		userId: string,
		playlistId: string,
		edit: PlaylistEntriesEdit,
	): Promise<void> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			const stamp = await resolveEditStamp(locked, [playlistId], edit);
			const stored = await findPlaylist(locked, playlistId);
			if (!stored) throw new PlaylistNotFoundException();
			const writeCount = await writeEntries(
				locked,
				playlistId,
				listEntryWrites(edit, stamp),
			);
			if (writeCount > 0) {
				const [updated] = await updatePlaylist(
					locked,
					playlistId,
					stamp,
					{ entryCount: VISIBLE_ENTRY_COUNT },
				);
				// Restored tracks can take a playlist past the limit. It must stay editable.
				const maxEntryCount = Math.max(
					LIMITS.entriesPerList,
					stored.entryCount,
				);
				if (updated && updated.entryCount > maxEntryCount)
					throw new PlaylistFullException();
			}
		});
	}

	/** Succeeds if the account has deleted the playlist before. */
	deletePlaylist(userId: string, playlistId: string): Promise<void> {
		return this.accountLockService.writeRevision(userId, async (locked) => {
			if (await hasTombstone(locked, "playlist", playlistId)) return;
			const { rowCount } = await locked.transaction
				.delete(playlists)
				.where(matchesPlaylist(locked.account.id, playlistId));
			if (rowCount === 0) throw new PlaylistNotFoundException();
			await insertTombstones(locked, "playlist", [playlistId]);
		});
	}
}

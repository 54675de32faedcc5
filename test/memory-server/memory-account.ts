import { randomUUID } from "node:crypto";
import type { Artwork } from "@cratewell/models/artwork";
import type { Subscription } from "@cratewell/models/billing";
import { clampStamp } from "@cratewell/models/last-write-wins";
import type { Mix, MixKind } from "@cratewell/models/mix";
import { PLAN_QUOTA_BYTES, planSchema } from "@cratewell/models/plan";
import type { PlaybackState } from "@cratewell/models/playback";
import type { Playlist } from "@cratewell/models/playlist";
import type { EntryWrite } from "@cratewell/models/playlist-edit";
import { EMPTY_SEARCH_HISTORY } from "@cratewell/models/search-history";
import type { TrackDetail } from "@cratewell/models/track";
import type { FieldStamps } from "@cratewell/models/track-edit";
import type { Upload, UploadRequest } from "@cratewell/models/upload";
import type { User } from "@cratewell/models/user";
import { throwError } from "./http";

export interface StoredTrack {
	detail: TrackDetail;
	stamps: FieldStamps;
	content: Buffer;
}

export interface StoredPlaylist extends Omit<Playlist, "entries" | "trackIds"> {
	nameStamp: number;
	entryWrites: Map<string, EntryWrite>;
}

export interface StoredArtwork {
	artwork: Artwork;
	content: Buffer;
	contentType: string;
}

export interface StoredUpload extends Omit<Upload, "offset"> {
	request: UploadRequest;
	content: Buffer;
}

interface Change {
	recordType: "track" | "playlist";
	id: string;
	revision: number;
}

export class MemoryAccount {
	readonly id = randomUUID();
	readonly createdAt = new Date().toISOString();
	readonly tracks = new Map<string, StoredTrack>();
	/** Oldest deletion first. */
	readonly deletedTracks = new Map<
		string,
		StoredTrack & { deletedAt: string }
	>();
	/** The content hash of each deleted track, by track id. A purge keeps it. */
	readonly deletedHashes = new Map<string, string>();
	readonly playlists = new Map<string, StoredPlaylist>();
	readonly artworks = new Map<string, StoredArtwork>();
	readonly uploads = new Map<string, StoredUpload>();
	readonly mixes = new Map<MixKind, { mix: Mix; source: string }>();
	readonly playbackStatesByDevice = new Map<string, PlaybackState>();
	readonly subscriptions = new Map<
		string,
		Omit<Subscription, "userId" | "active">
	>();
	readonly playIds = new Set<string>();
	/** The last change to each record that ever existed, oldest first. */
	readonly changes = new Map<string, Change>();
	/** Part of each cursor. A new value expires them all. */
	historyId = randomUUID();
	revision = 0;
	ownershipAcceptedAt: string | null = null;
	searchHistory = EMPTY_SEARCH_HISTORY;
	private readonly stampsByEdit = new Map<string, number>();

	constructor(
		readonly email: string,
		private readonly onChange: () => void,
	) {}

	incrementRevision(): void {
		this.revision += 1;
		this.onChange();
	}

	recordChange(recordType: Change["recordType"], id: string): void {
		this.incrementRevision();
		this.changes.delete(id);
		this.changes.set(id, { recordType, id, revision: this.revision });
	}

	/** A repeated edit keeps the stamp of its first arrival. */
	resolveEditStamp(
		recordIds: readonly string[],
		edit: { editedAt: string },
	): number {
		const editKey = JSON.stringify([recordIds, edit]);
		const stamp =
			this.stampsByEdit.get(editKey) ?? clampStamp(edit.editedAt);
		this.stampsByEdit.set(editKey, stamp);
		return stamp;
	}

	getTrack(trackId: string): StoredTrack {
		return this.tracks.get(trackId) ?? throwError("not_found");
	}

	/** The audio of `tracks`, plus each of their covers once. */
	calculateUsedBytes(tracks: Iterable<StoredTrack>): number {
		const bytesById = new Map<string, number>();
		for (const { detail } of tracks) {
			bytesById.set(detail.id, detail.sizeBytes);
			const cover = this.artworks.get(detail.artworkKey ?? "");
			if (cover) bytesById.set(cover.artwork.key, cover.content.length);
		}
		return [...bytesById.values()].reduce(
			(total, bytes) => total + bytes,
			0,
		);
	}

	getUser(): User {
		const activeTiers: string[] = [...this.subscriptions.values()]
			.filter(({ expiresAt }) => Date.parse(expiresAt) > Date.now())
			.map(({ tier }) => tier);
		const plan =
			planSchema.options.findLast((tier) => activeTiers.includes(tier)) ??
			"free";
		return {
			id: this.id,
			email: this.email,
			plan,
			quotaBytes: PLAN_QUOTA_BYTES[plan],
			usedBytes: this.calculateUsedBytes(this.tracks.values()),
			ownershipAcceptedAt: this.ownershipAcceptedAt,
			createdAt: this.createdAt,
		};
	}
}

import { setTimeout } from "node:timers/promises";
import {
	isAlreadySmall,
	SMALL_COPY_FORMAT,
} from "@cratewell/models/small-copy";
import type { AudioCopy } from "@cratewell/models/stream";
import type { AudioFormat } from "@cratewell/models/track";
import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import { Database } from "../database/database";
import {
	type AudioCopyRow,
	audioCopies,
} from "../database/schema/audio-copies";
import type { TrackRow } from "../database/schema/tracks";
import { RecordNotFoundException } from "../exceptions/api.exception";
import { SmallCopyService } from "./small-copy.service";

/** A request does not wait for the conversion of a longer track. */
const MAX_AWAITED_DURATION_MS = 15 * 60_000;
/** Shorter than the app's request timeout. */
const CONVERSION_WAIT_MS = 15_000;
const POLL_INTERVAL_MS = 100;

interface StoredAudio {
	key: string;
	format: AudioFormat;
	sizeBytes: number;
	contentHash: string;
}

function matchesCopy(trackId: string, copy: AudioCopyRow["copy"]) {
	return and(eq(audioCopies.trackId, trackId), eq(audioCopies.copy, copy));
}

/** Returns null for a copy that is missing or unfinished. */
function describeCopy(
	row: AudioCopyRow | undefined,
	format: AudioFormat,
): StoredAudio | null {
	if (!row?.contentHash) return null;
	const { fileKey, sizeBytes, contentHash } = row;
	return { key: fileKey, format, sizeBytes, contentHash };
}

@Injectable()
export class AudioCopyService {
	constructor(
		private readonly database: Database,
		private readonly smallCopyService: SmallCopyService,
	) {}

	/** Answers `small` with the playable copy while the small one is not ready, so that playback can start. */
	async getCopy(track: TrackRow, copy: AudioCopy): Promise<StoredAudio> {
		if (copy === "small" && !isAlreadySmall(track)) {
			const smallCopy = await this.findSmallCopy(track);
			if (smallCopy) return smallCopy;
		}
		const { fileKey, format, playableFormat, sizeBytes, contentHash } =
			track;
		if (copy === "original" || playableFormat === format)
			return { key: fileKey, format, sizeBytes, contentHash };
		const playableCopy = describeCopy(
			await this.selectCopy(track.id, "playable"),
			playableFormat,
		);
		if (!playableCopy) throw new RecordNotFoundException("Track");
		return playableCopy;
	}

	/** Marks the copy as used. If there is none, starts the conversion and waits briefly for it. */
	private async findSmallCopy(track: TrackRow): Promise<StoredAudio | null> {
		let [row] = await this.database.orm
			.update(audioCopies)
			.set({ lastUsedAt: sql`now()` })
			.where(matchesCopy(track.id, "small"))
			.returning();
		const isLong = track.durationMs > MAX_AWAITED_DURATION_MS;
		if (!row) await this.smallCopyService.requestCopy(track, isLong);
		const deadline = Date.now() + CONVERSION_WAIT_MS;
		while (!isLong && !row?.contentHash && Date.now() < deadline) {
			await setTimeout(POLL_INTERVAL_MS);
			row = await this.selectCopy(track.id, "small");
			if (!row) break;
		}
		return describeCopy(row, SMALL_COPY_FORMAT);
	}

	private async selectCopy(
		trackId: string,
		copy: AudioCopyRow["copy"],
	): Promise<AudioCopyRow | undefined> {
		const [row] = await this.database.orm
			.select()
			.from(audioCopies)
			.where(matchesCopy(trackId, copy));
		return row;
	}
}

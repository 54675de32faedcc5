import type { AudioCopy } from "@cratewell/models/stream";
import type { AudioFormat } from "@cratewell/models/track";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Database } from "../database/database";
import { audioCopies } from "../database/schema/audio-copies";
import type { TrackRow } from "../database/schema/tracks";
import { RecordNotFoundException } from "../exceptions/api.exception";

export interface StoredAudio {
	key: string;
	format: AudioFormat;
	sizeBytes: number;
	contentHash: string;
}

@Injectable()
export class AudioCopyService {
	constructor(private readonly database: Database) {}

	async getCopy(track: TrackRow, copy: AudioCopy): Promise<StoredAudio> {
		const { fileKey, format, sizeBytes, contentHash } = track;
		if (copy === "original" || track.playableFormat === format)
			return { key: fileKey, format, sizeBytes, contentHash };
		const [row] = await this.database.orm
			.select()
			.from(audioCopies)
			.where(
				and(
					eq(audioCopies.trackId, track.id),
					eq(audioCopies.copy, "playable"),
				),
			);
		if (!row?.contentHash) throw new RecordNotFoundException("Track");
		return {
			key: row.fileKey,
			format: track.playableFormat,
			sizeBytes: row.sizeBytes,
			contentHash: row.contentHash,
		};
	}
}

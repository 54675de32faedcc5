import {
	AUDIO_FILE_TYPES,
	STREAM_LINK_LIFETIME_SECONDS,
	type StreamLink,
	type StreamQuery,
} from "@cratewell/models/stream";
import { Injectable } from "@nestjs/common";
import { create as createContentDisposition } from "content-disposition";
import { addSeconds } from "date-fns/addSeconds";
import { eq } from "drizzle-orm";
import { Database } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { tracks } from "../database/schema/tracks";
import { users } from "../database/schema/users";
import { RecordNotFoundException } from "../exceptions/api.exception";
import { AccountSuspendedException } from "../signed-url/signed-url.exceptions";
import { SignedUrlService } from "../signed-url/signed-url.service";
import { Storage } from "../storage/storage";
import { isRequestedTrack } from "../track/track-detail";
import { AudioCopyService } from "../transcode/audio-copy.service";

const FILE_EXTENSION = /[^.]+$/;

const getTrackQuery = definePreparedQuery((executor) =>
	executor
		.select({ track: tracks, suspendedAt: users.suspendedAt })
		.from(tracks)
		.innerJoin(users, eq(users.id, tracks.userId))
		.where(isRequestedTrack)
		.prepare("find_streamed_track"),
);

@Injectable()
export class StreamService {
	constructor(
		private readonly database: Database,
		private readonly audioCopyService: AudioCopyService,
		private readonly signedUrlService: SignedUrlService,
		private readonly storage: Storage,
	) {}

	async createLink(
		userId: string,
		trackId: string,
		{ copy, attachment }: StreamQuery,
	): Promise<StreamLink> {
		const [row] = await getTrackQuery(this.database.orm).execute({
			userId,
			trackId,
		});
		if (!row) throw new RecordNotFoundException("Track");
		if (row.suspendedAt) throw new AccountSuspendedException();

		const { track } = row;
		const { key, format, sizeBytes, contentHash } =
			await this.audioCopyService.getCopy(track, copy);
		const { contentType, extension } = AUDIO_FILE_TYPES[format];
		const isOriginal = key === track.fileKey;
		const fileName = isOriginal
			? track.fileName
			: track.fileName.replace(FILE_EXTENSION, extension);
		const headers = {
			contentType,
			...(attachment && {
				contentDisposition: createContentDisposition(fileName),
			}),
		};
		const expiresAt = addSeconds(Date.now(), STREAM_LINK_LIFETIME_SECONDS);
		const url =
			(await this.storage.createDirectUrl(key, {
				...headers,
				lifetimeSeconds: STREAM_LINK_LIFETIME_SECONDS,
			})) ??
			this.signedUrlService.createUrl({
				// AVPlayer chooses its parser by the path's extension.
				path: `/api/audio/${trackId}.${extension}`,
				userId,
				expiresAt,
				parameters: { key, ...headers },
			});
		return {
			url,
			expiresAt: expiresAt.toISOString(),
			format,
			sizeBytes,
			contentHash,
			seekTable: isOriginal ? (track.seekTable ?? undefined) : undefined,
		};
	}
}

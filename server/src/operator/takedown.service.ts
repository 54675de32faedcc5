import { Injectable, type OnModuleInit } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../database/database";
import { tracks } from "../database/schema/tracks";
import { users } from "../database/schema/users";
import { JobService } from "../jobs/job.service";
import { MailService } from "../mail/mail.service";
import { Storage } from "../storage/storage";
import { getTrackPrefix } from "../storage/storage-keys";
import { TrackDeletionService } from "../track/track-deletion.service";
import { OperatorError } from "./operator-error";
import { buildTakedownMail } from "./takedown-mail";
import { type TakedownNotice, takedownMailJob } from "./takedown-mail.job";

@Injectable()
export class TakedownService implements OnModuleInit {
	constructor(
		private readonly database: Database,
		private readonly jobService: JobService,
		private readonly mailService: MailService,
		private readonly storage: Storage,
		private readonly trackDeletionService: TrackDeletionService,
	) {}

	onModuleInit(): void {
		this.jobService.registerHandler(takedownMailJob, (notice) =>
			this.mailOwner(notice),
		);
	}

	/** Also finds a track in Recently deleted. Returns the owner's address. */
	async takeDownTrack(trackId: string): Promise<string> {
		const { orm } = this.database;
		const [track] = await orm
			.select({
				email: users.email,
				userId: tracks.userId,
				title: tracks.title,
				artist: tracks.artist,
			})
			.from(tracks)
			.innerJoin(users, eq(users.id, tracks.userId))
			.where(eq(tracks.id, trackId));
		if (!track) throw new OperatorError(`No track has the id ${trackId}.`);
		const { email, ...notice } = track;
		await this.trackDeletionService.deleteTracksPermanently(track.userId, [
			trackId,
		]);
		await this.jobService.enqueueJob(orm, takedownMailJob, notice);
		// A presigned S3 URL works until its object is gone, so this does not wait for a free worker.
		await this.storage.deletePrefix(getTrackPrefix(track.userId, trackId));
		return email;
	}

	private async mailOwner(notice: TakedownNotice): Promise<void> {
		const [owner] = await this.database.orm
			.select({ email: users.email })
			.from(users)
			.where(eq(users.id, notice.userId));
		if (owner)
			await this.mailService.sendMail(
				owner.email,
				buildTakedownMail(notice),
			);
	}
}

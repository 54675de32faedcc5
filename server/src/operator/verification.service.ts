import { Injectable } from "@nestjs/common";
import { and, count, eq, inArray, isNull, sum } from "drizzle-orm";
import { Database } from "../database/database";
import { artworks } from "../database/schema/artworks";
import { audioCopies } from "../database/schema/audio-copies";
import { tracks } from "../database/schema/tracks";
import { users } from "../database/schema/users";
import { describeError } from "../exceptions/error-code";
import { hashContent } from "../storage/hash-content";
import { ObjectNotFoundError, Storage } from "../storage/storage";
import { getImageKey } from "../storage/storage-keys";

/** Only reads, so it is safe beside a running server. */
@Injectable()
export class VerificationService {
	constructor(
		private readonly database: Database,
		private readonly storage: Storage,
	) {}

	async verifyAccounts(reportFault: (description: string) => void) {
		const accounts = await this.database.orm
			.select({ id: users.id, email: users.email })
			.from(users)
			.orderBy(users.email);
		let fileCount = 0;
		let faultCount = 0;
		for (const { id, email } of accounts) {
			const hashesByKey = await this.selectFileHashes(id);
			const faults = [
				...(await this.findUsageFaults(id)),
				...(await this.findFileFaults(id, hashesByKey)),
			];
			for (const fault of faults) reportFault(`${email}: ${fault}`);
			fileCount += hashesByKey.size;
			faultCount += faults.length;
		}
		return { accountCount: accounts.length, fileCount, faultCount };
	}

	private findUsageFaults(userId: string): Promise<string[]> {
		const isLiveTrack = and(
			eq(tracks.userId, userId),
			isNull(tracks.deletedAt),
		);
		return this.database.orm.transaction(
			async (transaction) => {
				const [user] = await transaction
					.select()
					.from(users)
					.where(eq(users.id, userId));
				const [audio] = await transaction
					.select({
						sizeBytes: sum(tracks.sizeBytes),
						trackCount: count(),
					})
					.from(tracks)
					.where(isLiveTrack);
				const usedArtworkKeys = transaction
					.select({ key: tracks.artworkKey })
					.from(tracks)
					.where(isLiveTrack);
				const [covers] = await transaction
					.select({ sizeBytes: sum(artworks.sizeBytes) })
					.from(artworks)
					.where(inArray(artworks.key, usedArtworkKeys));
				if (!user || !audio || !covers) return [];

				const expectedBytes =
					Number(audio.sizeBytes) + Number(covers.sizeBytes);
				const faults: string[] = [];
				if (user.usedBytes !== expectedBytes)
					faults.push(
						`usage is ${user.usedBytes} bytes, but the rows add up to ${expectedBytes}`,
					);
				if (user.trackCount !== audio.trackCount)
					faults.push(
						`the track count is ${user.trackCount}, but there are ${audio.trackCount} rows`,
					);
				return faults;
			},
			{ isolationLevel: "repeatable read", accessMode: "read only" },
		);
	}

	private async findFileFaults(
		userId: string,
		hashesByKey: Map<string, string>,
	): Promise<string[]> {
		const faults: { key: string; reason: string }[] = [];
		for (const [key, expectedHash] of hashesByKey) {
			const reason = await this.checkFile(key, expectedHash);
			if (reason) faults.push({ key, reason });
		}
		if (faults.length === 0) return [];
		// A file whose row was deleted during the check is not a fault.
		const currentHashesByKey = await this.selectFileHashes(userId);
		return faults
			.filter(({ key }) => currentHashesByKey.has(key))
			.map(({ key, reason }) => `${key} ${reason}`);
	}

	/** Returns what is wrong with the file, or null. */
	private async checkFile(
		key: string,
		expectedHash: string,
	): Promise<string | null> {
		try {
			const hash = await hashContent(await this.storage.readObject(key));
			return hash === expectedHash ? null : "does not match its hash";
		} catch (error) {
			return error instanceof ObjectNotFoundError
				? "is missing"
				: `is unreadable (${describeError(error)})`;
		}
	}

	/** Covers originals, those in Recently deleted too, converted copies and cover images. */
	private async selectFileHashes(
		userId: string,
	): Promise<Map<string, string>> {
		const { orm } = this.database;
		const audioFiles = await orm
			.select({ key: audioCopies.fileKey, hash: audioCopies.contentHash })
			.from(audioCopies)
			.innerJoin(tracks, eq(tracks.id, audioCopies.trackId))
			.where(eq(tracks.userId, userId))
			.unionAll(
				orm
					.select({ key: tracks.fileKey, hash: tracks.contentHash })
					.from(tracks)
					.where(eq(tracks.userId, userId)),
			);
		const covers = await orm
			.select({ key: artworks.key, hash: artworks.contentHash })
			.from(artworks)
			.where(eq(artworks.userId, userId));
		const hashesByKey = new Map<string, string>();
		// A copy has no hash until its conversion has finished.
		for (const { key, hash } of audioFiles)
			if (hash) hashesByKey.set(key, hash);
		for (const { key, hash } of covers)
			hashesByKey.set(getImageKey(userId, key, "original"), hash);
		return hashesByKey;
	}
}

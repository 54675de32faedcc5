import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";
import pLimit from "p-limit";
import { SignInRequiredException } from "../auth/auth.exceptions";
import { Database } from "../database/database";
import { definePreparedQuery } from "../database/prepared-query";
import { artworks } from "../database/schema/artworks";
import { ParserFailedException, ParserPool } from "../parser/parser-pool";
import { Storage } from "../storage/storage";
import { getArtworkPrefix, getImageKey } from "../storage/storage-keys";
import { AccountLockService } from "../user/account-lock.service";
import { UnreadableImageException } from "./artwork.exceptions";

export const RENDER_TIMEOUT_MS = 45_000;
/** Each rendering holds a connection for its lock, and needs a free one for its row. */
const MAX_RENDER_COUNT = 2;

export interface ArtworkSource {
	contentHash: string;
	/** Called only if the account has no cover with `contentHash`. */
	readImage(): Promise<Buffer>;
}

const getArtworkQuery = definePreparedQuery((executor) =>
	executor
		.select({ key: artworks.key, isCounted: artworks.isCounted })
		.from(artworks)
		.where(
			and(
				eq(artworks.userId, sql.placeholder("userId")),
				eq(artworks.contentHash, sql.placeholder("contentHash")),
			),
		)
		.prepare("find_artwork_by_hash"),
);

@Injectable()
export class ArtworkService {
	/** By account and content hash, so that tracks arriving together share one rendering. */
	private readonly pendingKeys = new Map<string, Promise<string>>();
	private readonly limitRenders = pLimit(MAX_RENDER_COUNT);

	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
		private readonly parserPool: ParserPool,
		private readonly storage: Storage,
	) {}

	/** Returns the key of the account's cover with these bytes. A new cover is not yet counted in `usedBytes`. */
	findOrCreateArtwork(
		userId: string,
		source: ArtworkSource,
	): Promise<string> {
		const { contentHash } = source;
		const pendingId = `${userId}/${contentHash}`;
		const pendingKey =
			this.pendingKeys.get(pendingId) ??
			this.findArtwork(userId, contentHash)
				.then((key) => key ?? this.createArtworkOnce(userId, source))
				.finally(() => this.pendingKeys.delete(pendingId));
		this.pendingKeys.set(pendingId, pendingKey);
		return pendingKey;
	}

	private async findArtwork(
		userId: string,
		contentHash: string,
	): Promise<string | undefined> {
		const [artwork] = await getArtworkQuery(this.database.orm).execute({
			userId,
			contentHash,
		});
		if (!artwork || artwork.isCounted) return artwork?.key;
		// Keeps cleanup from deleting the cover before its new track commits.
		const [renewedArtwork] = await this.database.orm
			.update(artworks)
			.set({ lastUsedAt: sql`now()` })
			.where(eq(artworks.key, artwork.key))
			.returning({ key: artworks.key });
		return renewedArtwork?.key;
	}

	/** An album's tracks reach several processes at once. One renders the cover, and the others wait for it. */
	private createArtworkOnce(
		userId: string,
		source: ArtworkSource,
	): Promise<string> {
		const { contentHash } = source;
		return this.limitRenders(() =>
			this.database.orm.transaction(async (transaction) => {
				await transaction.execute(
					sql`SELECT pg_advisory_xact_lock(hashtext(${userId}), hashtext(${contentHash}))`,
				);
				return (
					(await this.findArtwork(userId, contentHash)) ??
					this.createArtwork(userId, source)
				);
			}),
		);
	}

	/** A parser's failure is the image's fault, so that it does not fail the track. */
	private async renderSource({ readImage }: ArtworkSource) {
		try {
			const image = await readImage();
			const rendered = await this.parserPool.runTask(
				"renderArtwork",
				[image],
				RENDER_TIMEOUT_MS,
			);
			return { ...rendered, image };
		} catch (error) {
			throw error instanceof ParserFailedException
				? new UnreadableImageException()
				: error;
		}
	}

	private async createArtwork(
		userId: string,
		source: ArtworkSource,
	): Promise<string> {
		const { contentHash } = source;
		const { image, smallImage, ...description } =
			await this.renderSource(source);
		const key = randomUUID();
		await this.storage.writeObject(
			getImageKey(userId, key, "original"),
			image,
		);
		await this.storage.writeObject(
			getImageKey(userId, key, "small"),
			smallImage,
		);
		return this.insertArtwork({
			...description,
			key,
			userId,
			contentHash,
			sizeBytes: image.length,
		});
	}

	/** Deletes the row's files if the account is gone, or another process inserted the same cover first. */
	private async insertArtwork(
		row: typeof artworks.$inferInsert,
	): Promise<string> {
		const [stored] = await this.accountLockService
			.lockAccount(row.userId, ({ transaction }) =>
				transaction
					.insert(artworks)
					.values(row)
					.onConflictDoUpdate({
						target: [artworks.userId, artworks.contentHash],
						set: { lastUsedAt: sql`now()` },
					})
					.returning({ key: artworks.key }),
			)
			.catch((error) => {
				if (error instanceof SignInRequiredException) return [];
				throw error;
			});
		if (stored?.key !== row.key)
			await this.storage.deletePrefix(
				getArtworkPrefix(row.userId, row.key),
			);
		if (!stored) throw new SignInRequiredException();
		return stored.key;
	}
}

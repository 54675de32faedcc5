import type { ArtworkSize } from "@cratewell/models/artwork";
import { BYTES_PER_MB } from "@cratewell/models/limits";
import { Injectable, Logger } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { Database } from "../database/database";
import { artworks } from "../database/schema/artworks";
import {
	ApiException,
	RecordNotFoundException,
} from "../exceptions/api.exception";
import { CoverParserPool } from "../parser/parser-pool";
import { ObjectNotFoundError, Storage } from "../storage/storage";
import { getArtworkPrefix, getImageKey } from "../storage/storage-keys";
import { RENDER_TIMEOUT_MS } from "./artwork.service";

/** Each rendering holds an original in memory. */
const MAX_RENDER_COUNT = 2;

interface ImageId {
	userId: string;
	artworkKey: string;
	size: ArtworkSize;
}

/** Serves the sizes of a cover. A size that is not in the storage is rendered from the original. */
@Injectable()
export class ArtworkImageService {
	private readonly logger = new Logger(ArtworkImageService.name);
	private readonly limitRenders = pLimit(MAX_RENDER_COUNT);
	// A key's image never changes. The TTL bounds how long a deleted one is served.
	private readonly images = new LRUCache<string, Buffer, ImageId>({
		maxSize: 24 * BYTES_PER_MB,
		sizeCalculation: (image) => image.length,
		ttl: 600_000,
		ignoreFetchAbort: true,
		fetchMethod: async (key, _staleImage, { context }) =>
			(await this.findStoredImage(key)) ??
			this.createImage(context).catch((error) =>
				this.readFallbackImage(context, error),
			),
	});

	constructor(
		private readonly database: Database,
		private readonly parserPool: CoverParserPool,
		private readonly storage: Storage,
	) {}

	/** Needs no query: the storage key contains `userId`, so another account's cover is not found. */
	readImage(
		userId: string,
		artworkKey: string,
		size: ArtworkSize,
	): Promise<Buffer> {
		return this.images.forceFetch(getImageKey(userId, artworkKey, size), {
			context: { userId, artworkKey, size },
		});
	}

	private async findStoredImage(key: string): Promise<Buffer | undefined> {
		try {
			const content = await this.storage.readObject(key);
			return Buffer.concat(await content.toArray());
		} catch (error) {
			if (error instanceof ObjectNotFoundError) return undefined;
			throw error;
		}
	}

	private async createImage(id: ImageId): Promise<Buffer> {
		const image = await this.limitRenders(() => this.renderImage(id));
		// A full storage must not stop covers from being served.
		await this.storeImage(id, image).catch((error) =>
			this.logger.warn("Storing a rendered cover failed", error),
		);
		return image;
	}

	/** The small size stands in for one that cannot be rendered, until the cache entry expires. */
	private readFallbackImage(
		{ userId, artworkKey, size }: ImageId,
		error: unknown,
	): Promise<Buffer> {
		const isImageAtFault =
			error instanceof ApiException &&
			!(error instanceof RecordNotFoundException);
		if (!isImageAtFault || size === "small") throw error;
		return this.readImage(userId, artworkKey, "small");
	}

	private async renderImage({
		userId,
		artworkKey,
		size,
	}: ImageId): Promise<Buffer> {
		const original = await this.findStoredImage(
			getImageKey(userId, artworkKey, "original"),
		);
		if (!original) throw new RecordNotFoundException("Artwork");
		return this.parserPool.runTask(
			"renderArtworkSize",
			[original, size],
			RENDER_TIMEOUT_MS,
		);
	}

	/** Leaves no file behind if the cover or its account was deleted during the rendering. */
	private async storeImage(
		{ userId, artworkKey, size }: ImageId,
		image: Buffer,
	): Promise<void> {
		const key = getImageKey(userId, artworkKey, size);
		await this.storage.writeObject(key, image);
		const rowCount = await this.database.orm.$count(
			artworks,
			eq(artworks.key, artworkKey),
		);
		if (rowCount === 0)
			await this.storage.deletePrefix(
				getArtworkPrefix(userId, artworkKey),
			);
	}
}

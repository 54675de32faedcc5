import type { ArtworkSize } from "@cratewell/models/artwork";
import { BYTES_PER_MB } from "@cratewell/models/limits";
import { Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import { RecordNotFoundException } from "../exceptions/api.exception";
import { ObjectNotFoundError, Storage } from "../storage/storage";
import { getImageKey } from "../storage/storage-keys";

@Injectable()
export class ArtworkImageService {
	// A key's image never changes. The TTL bounds how long a deleted one is served.
	private readonly images = new LRUCache<string, Buffer>({
		maxSize: 24 * BYTES_PER_MB,
		sizeCalculation: (image) => image.length,
		ttl: 600_000,
		ignoreFetchAbort: true,
		fetchMethod: async (key) => {
			const content = await this.storage.readObject(key);
			return Buffer.concat(await content.toArray());
		},
	});

	constructor(private readonly storage: Storage) {}

	/** Needs no query: the storage key contains `userId`, so another account's cover is not found. */
	async readImage(
		userId: string,
		artworkKey: string,
		size: ArtworkSize,
	): Promise<Buffer> {
		try {
			return await this.images.forceFetch(
				getImageKey(userId, artworkKey, size),
			);
		} catch (error) {
			throw error instanceof ObjectNotFoundError
				? new RecordNotFoundException("Artwork")
				: error;
		}
	}
}

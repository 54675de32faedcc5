import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import {
	AbortMultipartUploadCommand,
	CopyObjectCommand,
	CreateBucketCommand,
	DeleteObjectCommand,
	GetObjectCommand,
	HeadBucketCommand,
	ListMultipartUploadsCommand,
	ListPartsCommand,
	NoSuchKey,
	NotFound,
	paginateListObjectsV2,
	type S3Client,
} from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import { getSignedUrl } from "@aws-sdk/s3-request-presigner";
import type { S3Settings } from "../settings/settings";
import { createS3Client } from "./s3-client";
import {
	type DirectUrlOptions,
	type ObjectContent,
	ObjectNotFoundError,
	type Storage,
	type StoredObject,
} from "./storage";
import { withTemporaryDirectory } from "./temporary-directory";

/** Each part in flight holds 5 MiB of memory. */
const PARALLEL_PART_COUNT = 2;
const PARALLEL_DELETE_COUNT = 16;
const COPY_TIMEOUT_MS = 600_000;
const AVAILABILITY_TIMEOUT_MS = 5_000;

export class S3Storage implements Storage {
	private readonly bucket: string;
	private readonly client: S3Client;
	/** Signs URLs for the address at which listeners reach the store. */
	private readonly publicClient: S3Client;

	constructor(settings: S3Settings) {
		this.bucket = settings.S3_BUCKET;
		this.client = createS3Client(settings);
		this.publicClient = createS3Client(
			settings,
			settings.S3_PUBLIC_ENDPOINT,
		);
	}

	async initialize(): Promise<void> {
		try {
			await this.checkAvailability();
		} catch (error) {
			if (!(error instanceof NotFound)) throw error;
			await this.client
				.send(new CreateBucketCommand({ Bucket: this.bucket }))
				// Another process may have created it first.
				.catch((createError) =>
					this.checkAvailability().catch(() =>
						Promise.reject(createError),
					),
				);
		}
	}

	async writeObject(key: string, content: ObjectContent): Promise<void> {
		const body = Buffer.isBuffer(content)
			? content
			: Readable.from(content, { objectMode: false });
		await new Upload({
			client: this.client,
			params: { ...this.locateObject(key), Body: body },
			queueSize: PARALLEL_PART_COUNT,
		}).done();
	}

	stageObject(stagedKey: string, content: ObjectContent): Promise<void> {
		return this.writeObject(stagedKey, content);
	}

	async commitObject(stagedKey: string, key: string): Promise<void> {
		if (stagedKey === key) return;
		await this.client.send(
			new CopyObjectCommand({
				...this.locateObject(key),
				CopySource: `${this.bucket}/${stagedKey}`,
			}),
			{ requestTimeout: COPY_TIMEOUT_MS },
		);
		await this.deleteObjects([stagedKey]);
	}

	async readObject(key: string, startOffset = 0): Promise<Readable> {
		const command = new GetObjectCommand({
			...this.locateObject(key),
			Range: startOffset > 0 ? `bytes=${startOffset}-` : undefined,
		});
		try {
			return (await this.client.send(command)).Body as Readable;
		} catch (error) {
			throw error instanceof NoSuchKey
				? new ObjectNotFoundError(key)
				: error;
		}
	}

	async withLocalFile<Result>(
		key: string,
		readFile: (path: string) => Promise<Result>,
	): Promise<Result> {
		return withTemporaryDirectory(async (directory) => {
			const path = join(directory, "object");
			await pipeline(await this.readObject(key), createWriteStream(path));
			return readFile(path);
		});
	}

	createDirectUrl(key: string, options: DirectUrlOptions): Promise<string> {
		const command = new GetObjectCommand({
			...this.locateObject(key),
			ResponseContentType: options.contentType,
			ResponseContentDisposition: options.contentDisposition,
		});
		return getSignedUrl(this.publicClient, command, {
			expiresIn: options.lifetimeSeconds,
		});
	}

	async *listObjects(prefix: string): AsyncGenerator<StoredObject> {
		const pages = paginateListObjectsV2(
			{ client: this.client },
			{ Bucket: this.bucket, Prefix: prefix },
		);
		for await (const { Contents = [] } of pages) {
			for (const { Key, Size = 0, LastModified } of Contents) {
				if (Key && LastModified)
					yield {
						key: Key,
						sizeBytes: Size,
						modifiedAt: LastModified,
					};
			}
		}
	}

	deleteObjects(keys: readonly string[]): Promise<void> {
		return this.deleteKeys(Readable.from(keys));
	}

	deletePrefix(prefix: string): Promise<void> {
		return this.deleteKeys(
			Readable.from(this.listObjects(prefix)).map(
				({ key }: StoredObject) => key,
			),
		);
	}

	/** Handles one page of 1,000 per call. */
	async abortWrites(startedBefore: Date): Promise<void> {
		const { Uploads = [] } = await this.client.send(
			new ListMultipartUploadsCommand({ Bucket: this.bucket }),
		);
		for (const { Key, UploadId } of Uploads) {
			const upload = { Bucket: this.bucket, Key, UploadId };
			// The first part dates the upload, because SeaweedFS omits `Initiated`.
			const { Parts } = await this.client.send(
				new ListPartsCommand({ ...upload, MaxParts: 1 }),
			);
			const startedAt = Parts?.[0]?.LastModified;
			if (startedAt && startedAt < startedBefore)
				await this.client.send(new AbortMultipartUploadCommand(upload));
		}
	}

	async checkAvailability(): Promise<void> {
		await this.client.send(new HeadBucketCommand({ Bucket: this.bucket }), {
			abortSignal: AbortSignal.timeout(AVAILABILITY_TIMEOUT_MS),
		});
	}

	/** One request per key, because stores disagree on the checksum that a batch delete requires. */
	private deleteKeys(keys: Readable): Promise<void> {
		return keys.forEach(
			async (key: string) => {
				await this.client.send(
					new DeleteObjectCommand(this.locateObject(key)),
				);
			},
			{ concurrency: PARALLEL_DELETE_COUNT },
		);
	}

	private locateObject(key: string) {
		return { Bucket: this.bucket, Key: key };
	}
}

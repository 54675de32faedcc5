import type { ApiErrorCode } from "@cratewell/api/api-error";
import { compareText } from "@cratewell/models/compare";
import type { AccountContext } from "../session/account-context";
import type { Operation } from "./operation";

const ENTRY_PREFIX = "library:outbox:";
const IMAGE_PREFIX = "library:image:";

export interface OutboxEntry {
	id: string;
	/** Greater than that of every entry that the creating instance knew. */
	sequence: number;
	/** The edit time on the server's clock. */
	stamp: string;
	operation: Operation;
	/** A `sent` entry stays until a pull has brought its result. */
	status: "pending" | "sent" | "refused";
	refusal?: { code: ApiErrorCode; message: string };
}

export interface PendingImage {
	mimeType: string;
	base64: string;
}

function getImageId({ operation }: OutboxEntry): string | undefined {
	return operation.kind === "replaceArtwork" ? operation.imageId : undefined;
}

function compareEntries(left: OutboxEntry, right: OutboxEntry): number {
	return left.sequence - right.sequence || compareText(left.id, right.id);
}

/**
 * The durable queue of this device's edits. Each entry has its own storage key, so appending needs
 * no lock. The other methods that touch storage need LocalCopy's.
 */
export class Outbox {
	/** Oldest first. Replaced on each change. */
	entries: readonly OutboxEntry[] = [];
	readonly images = new Map<string, PendingImage>();
	private readonly context: AccountContext;
	private readonly getPulledAtMs: () => number;
	private readonly unsavedIds = new Set<string>();

	constructor(context: AccountContext, getPulledAtMs: () => number) {
		this.context = context;
		this.getPulledAtMs = getPulledAtMs;
	}

	/** Updates `entries` synchronously, and reverts that if the write fails. */
	async appendOperations(
		operations: Operation[],
		image?: PendingImage,
	): Promise<void> {
		const writes: [string, unknown][] = [];
		const newEntries = this.createEntries(operations);
		for (const entry of newEntries) {
			const imageId = getImageId(entry);
			if (imageId && image) {
				this.images.set(imageId, image);
				writes.push([IMAGE_PREFIX + imageId, image]);
			}
			writes.push([ENTRY_PREFIX + entry.id, entry]);
			this.unsavedIds.add(entry.id);
		}
		this.entries = this.entries.concat(newEntries);
		try {
			await this.context.storage.writeEntries(writes);
		} catch (error) {
			this.removeFromMemory(newEntries);
			throw error;
		} finally {
			for (const { id } of newEntries) this.unsavedIds.delete(id);
		}
	}

	/** Resolves to false, changing nothing, if the stored entry is no longer pending. */
	async updatePendingEntry(entry: OutboxEntry): Promise<boolean> {
		const { storage } = this.context;
		const key = ENTRY_PREFIX + entry.id;
		const storedEntry = await storage.readValue<OutboxEntry>(key);
		if (storedEntry?.status !== "pending") return false;
		await storage.writeEntries([[key, entry]]);
		this.entries = this.entries.map((other) =>
			other.id === entry.id ? entry : other,
		);
		return true;
	}

	async deleteEntries(entries: readonly OutboxEntry[]): Promise<void> {
		const keys = entries.flatMap((entry) => {
			const imageId = getImageId(entry);
			const entryKey = ENTRY_PREFIX + entry.id;
			return imageId ? [entryKey, IMAGE_PREFIX + imageId] : [entryKey];
		});
		await this.context.storage.writeEntries(
			keys.map((key) => [key, undefined]),
		);
		this.removeFromMemory(entries);
	}

	/** Pending entries that are durable, and so may be sent. */
	listSendableEntries(): OutboxEntry[] {
		return this.entries.filter(
			({ id, status }) =>
				status === "pending" && !this.unsavedIds.has(id),
		);
	}

	/** Takes over what an earlier launch or another instance has stored. */
	async readStoredEntries(): Promise<void> {
		const { storage } = this.context;
		// Only an entry that was saved before the read began is known to be deleted if it is absent.
		const savedIds = new Set(
			this.entries
				.map(({ id }) => id)
				.filter((id) => !this.unsavedIds.has(id)),
		);
		const entriesByKey =
			await storage.readEntries<OutboxEntry>(ENTRY_PREFIX);
		for (const entry of entriesByKey.values()) {
			const imageId = getImageId(entry);
			if (!imageId || this.images.has(imageId)) continue;
			const image = await storage.readValue<PendingImage>(
				IMAGE_PREFIX + imageId,
			);
			if (image) this.images.set(imageId, image);
		}
		this.removeFromMemory(
			this.entries.filter(
				({ id }) =>
					savedIds.has(id) && !entriesByKey.has(ENTRY_PREFIX + id),
			),
		);
		for (const entry of this.entries) {
			const key = ENTRY_PREFIX + entry.id;
			// Keeps an entry that is still being written, and the object of an unchanged one.
			if ((entriesByKey.get(key) ?? entry).status === entry.status)
				entriesByKey.set(key, entry);
		}
		this.entries = [...entriesByKey.values()].sort(compareEntries);
	}

	private createEntries(operations: Operation[]): OutboxEntry[] {
		const { clock, platform } = this.context;
		const lastEntry = this.entries[this.entries.length - 1];
		// An edit must beat everything that the user saw when making it, even if the clock was set back.
		const lastStamp = this.entries
			.filter(({ status }) => status !== "refused")
			.pop()?.stamp;
		const seenUntilMs = Math.max(
			this.getPulledAtMs(),
			lastStamp ? Date.parse(lastStamp) : 0,
		);
		const stampMs = Math.max(
			Date.parse(clock.createStamp()),
			seenUntilMs + 1,
		);
		return operations.map((operation, index) => ({
			id: platform.createId(),
			sequence: (lastEntry?.sequence ?? 0) + 1 + index,
			stamp: new Date(stampMs + index).toISOString(),
			operation,
			status: "pending",
		}));
	}

	private removeFromMemory(entries: readonly OutboxEntry[]): void {
		const removedIds = new Set(entries.map(({ id }) => id));
		this.entries = this.entries.filter(({ id }) => !removedIds.has(id));
		for (const imageId of entries.map(getImageId))
			if (imageId) this.images.delete(imageId);
	}
}

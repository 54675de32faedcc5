import { ApiError } from "@cratewell/api/api-error";
import type { DownloadDirectory, TransferRequest } from "./download-storage";

/** Downloads leave this much free, so that the device can still store edits. */
export const RESERVED_BYTES = 50_000_000;

/** Has the name of the error that a browser throws for any write past its storage quota. */
class StorageFullError extends Error {
	override readonly name = "QuotaExceededError";
}

export function isStorageFullError(error: unknown): boolean {
	return error instanceof Error && error.name === "QuotaExceededError";
}

/** Continues `fileName` from its current size. Rejects with a storage-full error or a retryable ApiError. */
export async function transferFile(
	directory: DownloadDirectory,
	request: Omit<TransferRequest, "offset">,
	sizeBytes?: number,
): Promise<void> {
	const { fileName } = request;

	async function assertSpaceAvailable(storedBytes: number): Promise<void> {
		const missingBytes =
			sizeBytes === undefined ? 0 : sizeBytes - storedBytes;
		if (
			(await directory.getAvailableBytes()) <
			missingBytes + RESERVED_BYTES
		)
			throw new StorageFullError(
				`The device has no space for ${fileName}`,
			);
	}

	const offset = await directory.getFileSize(fileName);
	if (sizeBytes !== undefined && offset >= sizeBytes) return;
	await assertSpaceAvailable(offset);
	try {
		await directory.transferFile({ ...request, offset });
	} catch (error) {
		if (isStorageFullError(error)) throw error;
		// Phones report a full disk as a generic error.
		if (!request.signal.aborted)
			await assertSpaceAvailable(await directory.getFileSize(fileName));
		// The platform's error is dropped because it may hold the signed URL.
		throw new ApiError("unreachable", `The transfer of ${fileName} failed`);
	}
}

import { fileURLToPath } from "node:url";
import { uploadFile } from "@cratewell/dev-server/upload-file";
import type { TrackDetail } from "@cratewell/models/track";
import type { TestAccount } from "./accounts";

export function getFixturePath(fileName: string): string {
	return fileURLToPath(
		new URL(
			`../fixtures/audio/${encodeURIComponent(fileName)}`,
			import.meta.url,
		),
	);
}

/** Uploads the file at `path`, which must become a track. */
export async function uploadTrack(
	{ api }: Pick<TestAccount, "api">,
	path: string,
	folder?: string,
): Promise<TrackDetail> {
	const upload = await uploadFile(api, path, folder);
	if (upload.error)
		throw new Error(`Upload of ${path} failed: ${upload.error.message}`);
	return api.library.getTrack(upload.id);
}

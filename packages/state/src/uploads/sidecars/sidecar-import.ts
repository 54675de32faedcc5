import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";
import type { UploadContext } from "../upload-context";
import type { UploadJob, UploadReason } from "../upload-job";
import type { TrackMatcher } from "./track-matcher";

/** What a legacy encoding, or UTF-16 without a byte-order mark, decodes to. */
const UNDECODABLE_CHARACTER = /[\0\ufffd]/;

export interface ImportContext extends UploadContext {
	matcher: TrackMatcher;
	/** The audio that was picked with `sidecar`, in its directory and in disc directories below it. */
	listNearbyAudio(sidecar: UploadJob): UploadJob[];
}

/** Resolves to the change of the job, or to null while the job must go on waiting for its audio. */
export type SidecarImport = (
	context: ImportContext,
	job: UploadJob,
) => Promise<Partial<UploadJob> | null>;

export class SidecarError extends Error {
	readonly reason: UploadReason;

	constructor(reason: UploadReason) {
		super(`The sidecar cannot be imported: ${reason}`);
		this.reason = reason;
	}
}

export function readBytes({ files }: UploadContext, job: UploadJob) {
	return files.readBytes(job.localUri ?? "").catch(() => {
		throw new SidecarError("unreadableFile");
	});
}

/** Decodes UTF-8, or the encoding that a byte-order mark names. */
export async function readText(context: UploadContext, job: UploadJob) {
	const text = legacyHookDecode(await readBytes(context, job));
	if (UNDECODABLE_CHARACTER.test(text))
		throw new SidecarError("invalidEncoding");
	return text;
}

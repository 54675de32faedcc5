import type { UploadJob } from "@cratewell/state/uploads/upload-job";
import { t } from "i18next";
import { formatBytes, formatFacts } from "~/translations/format";

/** Why no bytes are moving, if they are not. */
export type PauseReason = "paused" | "offline" | null;

export function formatByteProgress(sentBytes: number, totalBytes: number) {
	return t("uploads.batch.bytes", {
		sent: formatBytes(sentBytes),
		total: formatBytes(totalBytes),
	});
}

export function formatStatus(
	job: UploadJob,
	pauseReason: PauseReason = null,
): string {
	const { state, reason, sentBytes, sizeBytes } = job;
	const size = formatBytes(sizeBytes);
	const unmatchedCount = job.unmatchedLines?.length;
	switch (state) {
		case "failed":
		case "skipped":
			return (
				job.error ?? t(`uploads.reasons.${reason ?? "serverRefusal"}`)
			);
		case "done":
			return formatFacts(
				t(`uploads.added.${job.kind}`),
				job.kind === "audio" && size,
				unmatchedCount &&
					t("uploads.unmatchedLines", { count: unmatchedCount }),
			);
		case "pending":
		case "uploading": {
			const isHashing = state === "uploading" && !job.contentHash;
			return formatFacts(
				t(
					`uploads.status.${pauseReason ?? (isHashing ? "checking" : state)}`,
				),
				sentBytes > 0 ? formatByteProgress(sentBytes, sizeBytes) : size,
			);
		}
		case "overQuota":
			return formatFacts(t("uploads.status.overQuota"), size);
		default:
			return t(`uploads.status.${state}`);
	}
}

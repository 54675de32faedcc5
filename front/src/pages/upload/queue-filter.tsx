import type { UploadQueue } from "@cratewell/state/uploads/queue-publisher";
import {
	canRetry,
	type UploadJob,
	type UploadState,
} from "@cratewell/state/uploads/upload-job";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { Chip } from "~/primitives/chip";

/** `extra` is a sidecar that was imported. */
const OUTCOMES = ["done", "extra", "duplicate", "skipped", "failed"] as const;
type Outcome = (typeof OUTCOMES)[number];

/** Null shows the whole queue, where skipped files are only counted. */
export type QueueFilter = Outcome | null;

/** The list's order, from the top. */
const STATE_RANKS: Record<UploadState, number> = {
	failed: 0,
	processing: 1,
	uploading: 1,
	pending: 1,
	needsFile: 2,
	overQuota: 2,
	awaitingAudio: 3,
	done: 4,
	duplicate: 4,
	skipped: 4,
};

function getRank({ state, unmatchedLines }: UploadJob): number {
	return STATE_RANKS[unmatchedLines?.length ? "failed" : state];
}

function matchesFilter(
	{ kind, state }: UploadJob,
	filter: QueueFilter,
): boolean {
	if (!filter) return state !== "skipped";
	return filter === (state === "done" && kind !== "audio" ? "extra" : state);
}

export function selectJobs(
	jobs: readonly UploadJob[],
	filter: QueueFilter,
): UploadJob[] {
	return jobs
		.filter((job) => matchesFilter(job, filter))
		.sort((left, right) => getRank(left) - getRank(right));
}

export function countOutcome(
	{ addedTrackCount, counts }: UploadQueue,
	outcome: Outcome,
): number {
	if (outcome === "done") return addedTrackCount;
	if (outcome === "extra") return (counts.done ?? 0) - addedTrackCount;
	return counts[outcome] ?? 0;
}

interface QueueFilterChipsProps {
	queue: UploadQueue;
	filter: QueueFilter;
	onChange(filter: QueueFilter): void;
}

/** The count of each outcome. Pressing one lists those files with their reasons. */
export function QueueFilterChips({
	queue,
	filter,
	onChange,
}: QueueFilterChipsProps) {
	const { t } = useTranslation();
	const { uploads } = useAccount();
	const { isCompact } = useLayout();
	const outcomes = OUTCOMES.filter(
		(outcome) => countOutcome(queue, outcome) > 0,
	);
	const retryableJobs = queue.counts.failed
		? queue.jobs.filter(canRetry)
		: [];
	if (outcomes.length === 0) return null;
	return (
		<View style={styles.chips}>
			{outcomes.map((outcome) => (
				<Chip
					key={outcome}
					isCompact={isCompact}
					role="checkbox"
					aria-checked={outcome === filter}
					isSelected={outcome === filter}
					label={t(`uploads.filters.${outcome}`, {
						count: countOutcome(queue, outcome),
					})}
					onPress={() =>
						onChange(outcome === filter ? null : outcome)
					}
				/>
			))}
			{retryableJobs.length > 1 && (
				<Chip
					isCompact={isCompact}
					icon="retry"
					label={t("uploads.batch.retryAll")}
					onPress={() => uploads.retryJobs(retryableJobs)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: {
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: 8,
		marginVertical: -6,
	},
});

import type { UploadQueue } from "@cratewell/state/uploads/upload-engine";
import {
	canRetry,
	type UploadJob,
	type UploadState,
} from "@cratewell/state/uploads/upload-job";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { Chip } from "~/primitives/chip";

const OUTCOMES = ["done", "duplicate", "skipped", "failed"] as const;
/** The groups of the unfiltered list, from the top. Skipped files are only counted. */
const STATE_GROUPS: UploadState[][] = [
	["failed"],
	["uploading"],
	["processing"],
	["pending"],
	["overQuota", "needsFile"],
	["awaitingAudio"],
	["done", "duplicate"],
];

/** Null shows the whole queue. */
export type QueueFilter = (typeof OUTCOMES)[number] | null;

export function selectJobs(
	jobs: readonly UploadJob[],
	filter: QueueFilter,
): UploadJob[] {
	const groups = filter ? [[filter]] : STATE_GROUPS;
	return groups.flatMap((states) =>
		jobs.filter(({ state }) => states.includes(state)),
	);
}

interface QueueFilterChipsProps {
	queue: UploadQueue;
	filter: QueueFilter;
	onChange(filter: QueueFilter): void;
}

/** The count of each outcome. Pressing one lists those files with their reasons. */
export function QueueFilterChips({
	queue: { counts, jobs },
	filter,
	onChange,
}: QueueFilterChipsProps) {
	const { t } = useTranslation();
	const { uploads } = useAccount();
	const outcomes = OUTCOMES.filter((outcome) => counts[outcome]);
	const retryableJobs = counts.failed ? jobs.filter(canRetry) : [];
	if (outcomes.length === 0) return null;
	return (
		<View style={styles.chips}>
			{outcomes.map((outcome) => (
				<Chip
					key={outcome}
					role="checkbox"
					aria-checked={outcome === filter}
					isSelected={outcome === filter}
					label={t(`uploads.filters.${outcome}`, {
						count: counts[outcome] ?? 0,
					})}
					onPress={() =>
						onChange(outcome === filter ? null : outcome)
					}
				/>
			))}
			{retryableJobs.length > 1 && (
				<Chip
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

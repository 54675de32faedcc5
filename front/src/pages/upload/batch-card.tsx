import type { UploadQueue } from "@cratewell/state/uploads/queue-publisher";
import { isFinished } from "@cratewell/state/uploads/upload-job";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { useAccount } from "~/hooks/use-client";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { requestConfirmation } from "~/primitives/overlay/confirm";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { formatDuration, formatFacts } from "~/translations/format";
import { formatByteProgress, type PauseReason } from "./format-status";
import { QueueCard } from "./queue-card";

const MIN_SHOWN_REMAINING_MS = 1_000;

type BatchProps = PropsWithChildren<{
	queue: UploadQueue;
	pauseReason: PauseReason;
}>;

function RunningBatch({ queue, pauseReason, children }: BatchProps) {
	const { t } = useTranslation();
	const { uploads } = useAccount();
	const { completedCount, remainingMs, totalBytes } = queue;
	const totalCount = completedCount + queue.activeCount;
	const sentBytes = totalBytes - queue.remainingBytes;
	const isPaused = pauseReason === "paused";

	async function cancelBatch() {
		const isConfirmed = await requestConfirmation({
			title: t("uploads.batch.cancelTitle"),
			message: t("uploads.batch.cancelMessage"),
			confirmLabel: t("uploads.batch.cancel"),
			cancelLabel: t("uploads.batch.keepUploading"),
			isDestructive: true,
		});
		if (isConfirmed) uploads.cancelBatch();
	}

	return (
		<QueueCard
			icon={pauseReason === "offline" ? "offline" : "upload"}
			title={
				pauseReason
					? t(`uploads.batch.${pauseReason}`)
					: t("uploads.batch.uploading", { count: totalCount })
			}
			controls={
				<>
					<IconButton
						icon={isPaused ? "play" : "pause"}
						iconSize={20}
						isFilled
						label={t(
							isPaused
								? "uploads.batch.resume"
								: "uploads.batch.pause",
						)}
						onPress={() =>
							runCommand(() => uploads.setPaused(!isPaused))
						}
					/>
					<IconButton
						icon="close"
						iconSize={22}
						label={t("uploads.batch.cancel")}
						onPress={() => runCommand(cancelBatch)}
					/>
				</>
			}
		>
			<ProgressBar
				label={t("uploads.batch.label")}
				fraction={sentBytes / totalBytes}
				height={6}
			/>
			<View style={styles.facts}>
				<Text color="secondary" isTabular>
					{formatFacts(
						totalCount > 1 &&
							t("uploads.batch.files", {
								completed: completedCount,
								total: totalCount,
							}),
						formatByteProgress(sentBytes, totalBytes),
					)}
				</Text>
				{!pauseReason && remainingMs !== null && (
					<Text color="secondary" isTabular>
						{t("uploads.batch.timeLeft", {
							duration: formatDuration(
								Math.max(remainingMs, MIN_SHOWN_REMAINING_MS),
							),
						})}
					</Text>
				)}
			</View>
			{children}
		</QueueCard>
	);
}

/** The batch's progress while it runs, and its summary afterwards. */
export function BatchCard(props: BatchProps) {
	const { t } = useTranslation();
	const { uploads } = useAccount();
	const { queue, children } = props;
	if (queue.activeCount > 0) return <RunningBatch {...props} />;
	const endedJobs = queue.jobs.filter(
		(job) => isFinished(job) || job.state === "failed",
	);
	if (endedJobs.length === 0) return null;
	return (
		<QueueCard
			icon={queue.counts.failed ? "info" : "checked"}
			title={t("uploads.batch.added", { count: queue.addedTrackCount })}
			controls={
				<Button
					variant="text"
					label={t("uploads.batch.clear")}
					onPress={() => uploads.removeJobs(endedJobs)}
				/>
			}
		>
			{children}
		</QueueCard>
	);
}

const styles = StyleSheet.create({
	facts: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 8,
	},
});

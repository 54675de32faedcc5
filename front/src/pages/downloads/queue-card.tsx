import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import { useAccount } from "~/hooks/use-client";
import { Chip } from "~/primitives/chip";
import type { IconName } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { StatusCard } from "./status-card";

const PAUSE_ICONS = {
	offline: "offline",
	cellular: "wifi",
	storageFull: "storage",
} satisfies Record<string, IconName>;

/** The state of the downloads that have not finished. */
export function QueueCard() {
	const { t } = useTranslation();
	const { downloads } = useAccount();
	const { progress } = downloads;
	const pendingIds = useAtomValue(progress.pendingIdsAtom);
	const failures = useAtomValue(progress.failuresAtom);
	const pauseReason = useAtomValue(progress.pauseReasonAtom);
	const fraction = useAtomValue(progress.batchFractionAtom);
	const count = pendingIds.size;
	if (count === 0) return null;

	const hasFailed = [...pendingIds].every((id) => failures.has(id));
	const needsRetry = pauseReason ? pauseReason === "storageFull" : hasFailed;
	const runningIcon = hasFailed ? "warning" : "download";
	const runningTitle = t(
		hasFailed ? "downloads.status.failed" : "downloads.status.pending",
	);
	return (
		<StatusCard
			icon={pauseReason ? PAUSE_ICONS[pauseReason] : runningIcon}
			isError={needsRetry}
			title={
				pauseReason
					? t(`downloads.paused.${pauseReason}`)
					: runningTitle
			}
			message={t("downloads.remaining", { count })}
			footer={
				!pauseReason &&
				!hasFailed && (
					<ProgressBar label={runningTitle} fraction={fraction} />
				)
			}
		>
			{needsRetry && (
				<Chip
					label={t("common.tryAgain")}
					onPress={() => runCommand(() => downloads.retryDownloads())}
				/>
			)}
			<Chip
				label={t("common.cancel")}
				onPress={() =>
					runCommand(() => downloads.cancelPendingDownloads())
				}
			/>
		</StatusCard>
	);
}

export function EvictionCard() {
	const { t } = useTranslation();
	const [count, setCount] = useAtom(useAccount().downloads.evictedCountAtom);
	if (count === 0) return null;
	return (
		<StatusCard
			icon="info"
			title={t("downloads.evicted.title", { count })}
			message={t("downloads.evicted.message", { count })}
		>
			<Chip label={t("common.dismiss")} onPress={() => setCount(0)} />
		</StatusCard>
	);
}

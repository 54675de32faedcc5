import type { UploadQueue } from "@cratewell/state/uploads/queue-publisher";
import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ROW_PADDING } from "~/components/row";
import { Screen, ScreenHeader } from "~/components/screen";
import { ListSkeleton } from "~/components/skeleton";

import { useAccount, useIsOnline } from "~/hooks/use-client";
import { useBottomInset, useLayout } from "~/hooks/use-layout";
import { ScrollColumn } from "~/primitives/scroll-column";
import { VirtualList } from "~/primitives/virtual-list";
import { SIZES } from "~/theme/tokens";
import { BatchCard } from "./batch-card";
import { ExtrasSection } from "./extras-section";
import type { PauseReason } from "./format-status";
import { PickerButtons, PickerCard } from "./picker-card";
import {
	countOutcome,
	type QueueFilter,
	QueueFilterChips,
	selectJobs,
} from "./queue-filter";
import { NeedsFileNotice, OverQuotaNotice } from "./queue-notices";
import { StorageLine, StorageSection } from "./storage-section";
import { UploadRow } from "./upload-row";
import { WatchedDirectorySection } from "./watched-directory-section";

const SIDE_PANEL_WIDTH = 372;

function usePauseReason(): PauseReason {
	const isPaused = useAtomValue(useAccount().uploads.isPausedAtom);
	const isOnline = useIsOnline();
	if (isPaused) return "paused";
	return isOnline ? null : "offline";
}

interface QueueListProps {
	queue: UploadQueue;
	header?: ReactNode;
	footer?: ReactNode;
}

function QueueList({ queue, header, footer }: QueueListProps) {
	const { gutter } = useLayout();
	const pauseReason = usePauseReason();
	const isFocused = useIsFocused();
	const [chosenFilter, setFilter] = useState<QueueFilter>(null);
	if (chosenFilter && countOutcome(queue, chosenFilter) === 0)
		setFilter(null);
	return (
		<VirtualList
			// The screen stays mounted behind other tabs, where its rows would only cost frames.
			items={isFocused ? selectJobs(queue.jobs, chosenFilter) : []}
			getKey={(job) => job.id}
			itemHeight={SIZES.row}
			paddingHorizontal={gutter - ROW_PADDING}
			renderItem={(job) => (
				<UploadRow job={job} pauseReason={pauseReason} />
			)}
			header={
				<View style={styles.cards}>
					{header}
					<OverQuotaNotice queue={queue} />
					<NeedsFileNotice queue={queue} />
					<BatchCard queue={queue} pauseReason={pauseReason}>
						<QueueFilterChips
							queue={queue}
							filter={chosenFilter}
							onChange={setFilter}
						/>
					</BatchCard>
				</View>
			}
			footer={<View style={styles.cards}>{footer}</View>}
		/>
	);
}

const SidePanel = memo(function SidePanel({
	hasJobs,
	isMainAction,
}: {
	hasJobs: boolean;
	isMainAction: boolean;
}) {
	const { gutter } = useLayout();
	const paddingBottom = useBottomInset();
	return (
		<ScrollView
			style={styles.sidePanel}
			contentContainerStyle={{
				gap: 16,
				paddingRight: gutter,
				paddingBottom,
			}}
		>
			{hasJobs && <PickerCard isMainAction={isMainAction} />}
			<StorageSection />
			<WatchedDirectorySection />
			{!hasJobs && <ExtrasSection />}
		</ScrollView>
	);
});

function UploadBody() {
	const { contentWidth } = useLayout();
	const queue = useAtomValue(useAccount().uploads.queueAtom);
	if (!queue) return <ListSkeleton />;
	const hasJobs = queue.jobs.length > 0;
	const isMainAction = !queue.counts.overQuota && !queue.counts.needsFile;
	if (contentWidth >= SIZES.twoColumns)
		return (
			<View style={styles.columns}>
				<View style={styles.mainColumn}>
					{hasJobs ? (
						<QueueList queue={queue} />
					) : (
						<ScrollColumn>
							<PickerCard isMainAction isTall />
						</ScrollColumn>
					)}
				</View>
				<SidePanel hasJobs={hasJobs} isMainAction={isMainAction} />
			</View>
		);
	if (!hasJobs)
		return (
			<ScrollColumn>
				<PickerCard isMainAction />
				<StorageSection />
				<WatchedDirectorySection />
				<ExtrasSection />
			</ScrollColumn>
		);
	return (
		<QueueList
			queue={queue}
			header={
				<>
					<PickerButtons isMainAction={isMainAction} />
					<StorageLine />
				</>
			}
			footer={<WatchedDirectorySection />}
		/>
	);
}

export function UploadPage() {
	const { t } = useTranslation();
	const title = t("common.navigation.upload");
	return (
		<Screen title={title}>
			<ScreenHeader title={title} />
			<UploadBody />
		</Screen>
	);
}

const styles = StyleSheet.create({
	columns: { flex: 1, flexDirection: "row" },
	mainColumn: { flex: 1 },
	sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
	cards: { gap: 16, paddingHorizontal: ROW_PADDING, paddingBottom: 8 },
});

import {
	ACTIVE_STATES,
	canRetry,
	isFinished,
	type UploadJob,
} from "@cratewell/state/uploads/upload-job";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TrackCover } from "~/components/items/track-cover";
import { ROW_PADDING } from "~/components/row";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { useLibrarySelector } from "~/hooks/use-library-selector";
import { CAN_HOVER } from "~/platform/hover";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import type { IconName } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";
import { formatStatus, type PauseReason } from "./format-status";
import { openJobDetails } from "./job-details";

export const KIND_ICONS: Record<UploadJob["kind"], IconName> = {
	audio: "song",
	cover: "image",
	cueSheet: "chapters",
	lyrics: "lyrics",
	other: "file",
	playlist: "playlist",
};

function KindTile({ job }: { job: UploadJob }) {
	const hasFailed = job.state === "failed";
	return (
		<View style={styles.tile}>
			<Icon
				name={hasFailed ? "warning" : KIND_ICONS[job.kind]}
				color={hasFailed ? "error" : "secondary"}
			/>
		</View>
	);
}

function TrackTile({ job, trackId }: { job: UploadJob; trackId: string }) {
	const track = useLibrarySelector((library) => library.getTrack(trackId));
	if (!track) return <KindTile job={job} />;
	return <TrackCover trackId={trackId} size={SIZES.rowArtwork} />;
}

export const UploadRow = memo(function UploadRow({
	job,
	pauseReason,
}: {
	job: UploadJob;
	pauseReason: PauseReason;
}) {
	const { t } = useTranslation();
	const { uploads } = useAccount();
	const { fileName: name, state, uploadId } = job;
	const status = formatStatus(job, pauseReason);
	const isActive = ACTIVE_STATES.includes(state);
	const hasFailed = state === "failed";
	const hasExplanation =
		hasFailed || state === "skipped" || Boolean(job.unmatchedLines?.length);
	// Between a tile and two buttons, a small phone has no room for the reason.
	const hidesTile = useLayout().isCompact && hasFailed;
	return (
		<View role="group" aria-label={name} style={styles.row}>
			<Touchable
				feedback="dim"
				label={`${name}, ${status}`}
				onPress={() => openJobDetails(job)}
				style={styles.main}
			>
				{state === "done" && uploadId ? (
					<TrackTile job={job} trackId={uploadId} />
				) : (
					!hidesTile && <KindTile job={job} />
				)}
				<View style={styles.text}>
					<Text variant="item" numberOfLines={1}>
						{name}
					</Text>
					<Text
						variant={hasExplanation ? "caption" : "body"}
						color={hasFailed ? "error" : "secondary"}
						numberOfLines={hasExplanation ? 2 : 1}
						isTabular={state === "uploading"}
					>
						{status}
					</Text>
					{isActive && (
						<View style={styles.progress}>
							<ProgressBar
								label={t("uploads.fileProgress", { name })}
								fraction={job.sentBytes / job.sizeBytes}
							/>
						</View>
					)}
				</View>
			</Touchable>
			{canRetry(job) && (
				<IconButton
					icon="retry"
					iconSize={20}
					label={t("uploads.retryFile", { name })}
					onPress={() => uploads.retryJobs([job])}
				/>
			)}
			{isFinished(job) || state === "processing" ? (
				<View style={styles.mark}>
					{state === "done" && (
						<Icon name="checked" size={20} isFilled />
					)}
					{state === "duplicate" && (
						<Icon name="checked" size={20} color="secondary" />
					)}
				</View>
			) : (
				<IconButton
					icon="close"
					iconSize={20}
					color="secondary"
					label={t("uploads.removeFile", { name })}
					onPress={() => uploads.removeJobs([job])}
				/>
			)}
		</View>
	);
});

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADII.card,
		_web: {
			_hover: CAN_HOVER ? { backgroundColor: theme.colors.fill } : {},
		},
	},
	main: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: ROW_PADDING,
		paddingRight: 0,
		borderRadius: RADII.card,
		_web: { outlineOffset: -2 },
	},
	tile: {
		padding: (SIZES.rowArtwork - 24) / 2,
		borderRadius: RADII.base,
		backgroundColor: theme.colors.fill,
	},
	text: { flex: 1 },
	progress: { marginTop: 5 },
	mark: { width: SIZES.touchTarget, alignItems: "center" },
}));

import { t } from "i18next";
import { useAtomValue } from "jotai";
import { View } from "react-native";
import { useAtomSelector } from "~/hooks/use-atom-selector";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import { ProgressRing } from "~/primitives/progress-ring";

const MARK_SIZE = 16;

function ProgressMark({ trackId }: { trackId: string }) {
	const { status, fraction } = useAtomValue(
		useAccount().downloads.progress.getTrackAtom(trackId),
	);
	if (status === "none") return null;
	return (
		<View role="img" aria-label={t(`downloads.status.${status}`)}>
			{status === "pending" && (
				<ProgressRing fraction={fraction} size={MARK_SIZE} />
			)}
			{status === "failed" && (
				<Icon name="warning" size={MARK_SIZE} color="error" />
			)}
			{status === "downloaded" && (
				<Icon
					name="download"
					size={MARK_SIZE}
					color="secondary"
					isFilled
				/>
			)}
		</View>
	);
}

/** A row's download state. Renders nothing for a track that was not requested. */
export function DownloadMark({ trackId }: { trackId: string }) {
	const hasMark = useAtomSelector(
		useAccount().downloads.progress.isRequestedAtom,
		(isRequested) => isRequested(trackId),
	);
	return hasMark && <ProgressMark trackId={trackId} />;
}

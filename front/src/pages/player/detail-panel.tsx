import type { Track } from "@cratewell/models/track";
import type { DetailState } from "@cratewell/state/library/detail-state";
import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { EmptyState } from "~/primitives/empty-state";
import { useColors } from "~/theme/appearance";

const GROW_STYLE = { flexGrow: 1 };

/** Scrolls, because a panel can be shorter than an empty state. */
export function PanelEmptyState(props: ComponentProps<typeof EmptyState>) {
	return (
		<ScrollView contentContainerStyle={GROW_STYLE}>
			<EmptyState {...props} />
		</ScrollView>
	);
}

interface DetailPanelProps {
	panel: "lyrics" | "chapters";
	renderDetail(
		track: Track,
		detail: Extract<DetailState, { status: "ready" }>,
	): ReactNode;
}

function DetailContent({
	track,
	panel,
	renderDetail,
}: DetailPanelProps & { track: Track }) {
	const { t } = useTranslation();
	const { secondary } = useColors();
	const detail = useAtomValue(
		useAccount().library.details.getDetailAtom(track.id),
	);
	if (detail.status === "ready") return renderDetail(track, detail);
	if (detail.status === "loading")
		return (
			<ActivityIndicator
				aria-label={t("common.loading")}
				color={secondary}
				style={GROW_STYLE}
			/>
		);
	return (
		<PanelEmptyState
			icon="offline"
			title={t(`player.${panel}.unavailable`)}
			message={t("player.detailUnavailable")}
		/>
	);
}

/** Loads the current track's lyrics and chapters, with the loading and offline states. */
export function DetailPanel(props: DetailPanelProps) {
	const { t } = useTranslation();
	const track = useAtomValue(useAccount().player.currentTrackAtom);
	return (
		<View
			role="region"
			aria-label={t(`player.${props.panel}.title`)}
			style={styles.panel}
		>
			{track && <DetailContent key={track.id} track={track} {...props} />}
		</View>
	);
}

const styles = StyleSheet.create({ panel: { flex: 1 } });

import type { Track } from "@cratewell/models/track";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { atom, useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { Slider } from "~/primitives/slider";
import { Text } from "~/primitives/text";
import type { SliderPreview } from "~/primitives/use-slider-gesture";
import { formatClockTime } from "~/translations/format";
import { useChapters } from "./use-chapters";

const formatSeconds = (seconds: number) => formatClockTime(seconds * 1_000);

function usePositionSeconds(): number {
	const { player } = useAccount();
	return useAtomValue(
		useMemo(
			() =>
				atom((get) =>
					millisecondsToSeconds(get(player.positionMsAtom)),
				),
			[player],
		),
	);
}

function Time({ text, align }: { text: string; align: "left" | "right" }) {
	return (
		<Text
			variant="caption"
			color="secondary"
			align={align}
			isTabular
			style={styles.time}
		>
			{text}
		</Text>
	);
}

interface ScrubberProps {
	track: Track;
	/** Puts the times beside the slider, for the player bar. */
	isInline?: boolean;
	/** Shown between the times, below the slider. */
	caption?: string;
}

export function Scrubber({ track, isInline, caption }: ScrubberProps) {
	const { t } = useTranslation();
	const { player } = useAccount();
	const [preview, setPreview] = useState<SliderPreview | null>(null);
	const { startTimesMs } = useChapters(track);
	const marks = useMemo(
		() => startTimesMs.map((startMs) => startMs / 1_000),
		[startTimesMs],
	);
	const durationSeconds = millisecondsToSeconds(track.durationMs);
	const positionSeconds = Math.min(usePositionSeconds(), durationSeconds);
	const shownSeconds = preview?.value ?? positionSeconds;
	const elapsed = formatSeconds(shownSeconds);
	const remaining = `-${formatSeconds(durationSeconds - shownSeconds)}`;
	const slider = (
		<Slider
			label={t("player.scrubber.label")}
			value={positionSeconds}
			maximum={durationSeconds}
			step={1}
			marks={marks}
			valueText={t("player.scrubber.value", {
				position: formatSeconds(positionSeconds),
				duration: formatSeconds(durationSeconds),
			})}
			formatBubble={formatSeconds}
			onPreview={setPreview}
			onChange={(seconds) => player.seekTo(seconds * 1_000)}
		/>
	);
	if (isInline)
		return (
			<View style={styles.inlineRow}>
				<Time text={elapsed} align="right" />
				<View style={styles.flexible}>{slider}</View>
				<Time text={remaining} align="left" />
			</View>
		);
	const dragHint =
		preview &&
		t(preview.isSlowed ? "player.scrubber.slowed" : "player.scrubber.hint");
	return (
		<View>
			{slider}
			<View style={styles.captionRow}>
				<Time text={elapsed} align="left" />
				<Text
					variant="caption"
					color="secondary"
					align="center"
					numberOfLines={1}
					style={styles.flexible}
				>
					{dragHint ?? caption}
				</Text>
				<Time text={remaining} align="right" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	inlineRow: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
	// Sits inside the lower part of the slider's touch target.
	captionRow: {
		flexDirection: "row",
		gap: 4,
		marginTop: -14,
		pointerEvents: "none",
	},
	flexible: { flex: 1 },
	time: { minWidth: 36 },
});

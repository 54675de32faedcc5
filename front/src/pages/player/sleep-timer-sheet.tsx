import { SLEEP_PRESET_MINUTES } from "@cratewell/state/player/sleep-timer";
import { t } from "i18next";
import { useAtomValue } from "jotai";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { Button } from "~/primitives/button";
import { closeSheet, openSheet } from "~/primitives/overlay/sheet-store";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII } from "~/theme/tokens";
import { useSleepStatus } from "./use-sleep-status";

interface PresetProps {
	label: string;
	value: string;
	unit: string;
	isSelected: boolean;
	onSelect(): void;
}

function Preset({ label, value, unit, isSelected, onSelect }: PresetProps) {
	function selectPreset() {
		onSelect();
		closeSheet();
	}
	return (
		<Touchable
			label={label}
			aria-current={isSelected}
			feedback="dim"
			onPress={selectPreset}
			style={styles.preset(isSelected)}
		>
			<Text variant="heading" color={isSelected ? "onButton" : "text"}>
				{value}
			</Text>
			<Text
				variant="caption"
				color={isSelected ? "onButton" : "secondary"}
			>
				{unit}
			</Text>
		</Touchable>
	);
}

function SleepTimerOptions() {
	const { sleepTimer } = useAccount().player;
	const setting = useAtomValue(sleepTimer.settingAtom);
	const status = useSleepStatus();
	const { isCompact } = useLayout();
	const isCountdown = setting?.mode === "minutes";
	return (
		<View style={styles.body}>
			{status ? (
				<View style={styles.statusRow}>
					<Text
						role="timer"
						variant={isCompact ? "heading" : "title"}
						isTabular
						style={styles.status}
					>
						{status}
					</Text>
					<Button
						variant="outlined"
						label={t("player.sleep.cancel")}
						onPress={() => sleepTimer.cancelTimer()}
					/>
				</View>
			) : (
				<Text color="secondary">{t("player.sleep.description")}</Text>
			)}
			<View style={styles.presets}>
				{SLEEP_PRESET_MINUTES.map((minutes) => (
					<Preset
						key={minutes}
						label={t("player.sleep.minutes", { count: minutes })}
						value={String(minutes)}
						unit={t("player.sleep.minutesUnit")}
						isSelected={isCountdown && setting.minutes === minutes}
						onSelect={() => sleepTimer.startCountdown(minutes)}
					/>
				))}
				<Preset
					label={t("player.sleep.endOfTrack")}
					value={t("player.sleep.endOfTrackValue")}
					unit={t("player.sleep.endOfTrackUnit")}
					isSelected={setting?.mode === "endOfTrack"}
					onSelect={() => sleepTimer.stopAfterTrack()}
				/>
			</View>
		</View>
	);
}

export function openSleepTimerSheet(): void {
	openSheet({
		title: t("player.sleep.title"),
		content: <SleepTimerOptions />,
	});
}

const styles = StyleSheet.create((theme) => ({
	body: { gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
	statusRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: 12,
	},
	status: { flexGrow: 1 },
	presets: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	preset: (isSelected: boolean) => ({
		flexGrow: 1,
		flexBasis: "30%",
		alignItems: "center",
		paddingVertical: 16,
		borderRadius: RADII.card,
		backgroundColor: isSelected ? theme.colors.button : theme.colors.fill,
	}),
}));

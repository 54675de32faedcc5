import type { Track } from "@cratewell/models/track";
import { usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	findPanel,
	type Panel,
	togglePanel,
} from "~/components/player/player-routes";
import { Icon } from "~/primitives/icon";
import type { IconName } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { Touchable, type TouchableProps } from "~/primitives/touchable";
import { RADII } from "~/theme/tokens";
import { openSleepTimerSheet } from "./sleep-timer-sheet";
import { useSleepStatus } from "./use-sleep-status";

interface CaptionedButtonProps extends Omit<TouchableProps, "children"> {
	icon: IconName;
	caption: string;
	isActive: boolean;
}

function CaptionedButton({
	icon,
	caption,
	isActive,
	style,
	...props
}: CaptionedButtonProps) {
	const color = isActive ? "text" : "secondary";
	return (
		<Touchable {...props} style={[styles.button, style]}>
			<Icon name={icon} size={22} color={color} isFilled={isActive} />
			<Text
				variant="caption"
				color={color}
				isTabular
				numberOfLines={1}
				maxFontSizeMultiplier={1.2}
			>
				{caption}
			</Text>
		</Touchable>
	);
}

function PanelButton({ panel }: { panel: Panel }) {
	const { t } = useTranslation();
	const pathname = usePathname();
	const isOpen = findPanel(pathname) === panel;
	const title = t(`player.${panel}.title`);
	return (
		<CaptionedButton
			icon={panel}
			label={title}
			caption={title}
			isActive={isOpen}
			aria-expanded={isOpen}
			onPress={() => togglePanel(panel, pathname)}
		/>
	);
}

function SleepTimerButton() {
	const { t } = useTranslation();
	const status = useSleepStatus();
	const title = t("player.sleep.title");
	return (
		<CaptionedButton
			icon="sleepTimer"
			label={status ? t("player.sleep.active", { status }) : title}
			caption={status ?? title}
			isActive={status !== null}
			onPress={openSleepTimerSheet}
			style={styles.sleepButton}
		/>
	);
}

export function PanelButtons({ track }: { track: Track }) {
	return (
		<View style={styles.row}>
			<PanelButton panel="lyrics" />
			{track.hasChapters && <PanelButton panel="chapters" />}
			<SleepTimerButton />
			<PanelButton panel="queue" />
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexShrink: 1,
		flexDirection: "row",
		justifyContent: "space-around",
	},
	button: {
		width: 80,
		flexShrink: 1,
		minHeight: 52,
		alignItems: "center",
		justifyContent: "center",
		gap: 3,
		borderRadius: RADII.card,
	},
	// Its captions are the longest.
	sleepButton: { flexShrink: 0 },
});

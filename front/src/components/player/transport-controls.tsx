import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAtomSelector } from "~/hooks/use-atom-selector";
import { useAccount } from "~/hooks/use-client";
import { IconButton } from "~/primitives/icon-button";
import type { IconName } from "~/primitives/icons";
import type { TouchableProps } from "~/primitives/touchable";
import { RADII } from "~/theme/tokens";
import { PlayButton } from "./play-button";

const CONTROL_SIZES = {
	small: { disc: 48, skipIcon: 22, modeIcon: 20 },
	medium: { disc: 56, skipIcon: 28, modeIcon: 22 },
	large: { disc: 72, skipIcon: 32, modeIcon: 24 },
};
type ControlSize = keyof typeof CONTROL_SIZES;

interface ModeButtonProps extends Omit<TouchableProps, "children"> {
	icon: IconName;
	iconSize: number;
	isOn: boolean;
}

/** The interface has no accent colour, so a dot marks a mode that is on. */
function ModeButton({ isOn, ...props }: ModeButtonProps) {
	return (
		<View>
			<IconButton
				{...props}
				color={isOn ? "text" : "secondary"}
				style={isOn && styles.activeMode}
			/>
			{isOn && <View style={styles.dot} />}
		</View>
	);
}

export function NextButton({ iconSize }: { iconSize?: number }) {
	const { t } = useTranslation();
	const { player } = useAccount();
	return (
		<IconButton
			icon="next"
			iconSize={iconSize}
			isFilled
			label={t("player.next")}
			onPress={() => player.skipToNext()}
		/>
	);
}

export const TransportControls = memo(function TransportControls({
	size,
}: {
	size: ControlSize;
}) {
	const { t } = useTranslation();
	const { player } = useAccount();
	const repeat = useAtomSelector(player.queueAtom, (queue) => queue.repeat);
	const isShuffled = useAtomSelector(
		player.queueAtom,
		(queue) => queue.originalOrder !== null,
	);
	const { disc, skipIcon, modeIcon } = CONTROL_SIZES[size];
	return (
		<View style={styles.row}>
			<ModeButton
				icon="shuffle"
				iconSize={modeIcon}
				isOn={isShuffled}
				role="switch"
				aria-checked={isShuffled}
				label={t("player.shuffle")}
				onPress={() => player.toggleShuffle()}
			/>
			<IconButton
				icon="previous"
				iconSize={skipIcon}
				isFilled
				label={t("player.previous")}
				onPress={() => player.skipToPrevious()}
			/>
			<PlayButton discSize={disc} />
			<NextButton iconSize={skipIcon} />
			<ModeButton
				icon={repeat === "one" ? "repeatOne" : "repeat"}
				iconSize={modeIcon}
				isOn={repeat !== "off"}
				label={t(`player.repeat.${repeat}`)}
				onPress={() => player.cycleRepeat()}
			/>
		</View>
	);
});

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
	},
	activeMode: { backgroundColor: theme.colors.fill },
	dot: {
		position: "absolute",
		bottom: 3,
		alignSelf: "center",
		width: 4,
		height: 4,
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.text,
		pointerEvents: "none",
	},
}));

import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { useDelayedFlag } from "~/hooks/use-delayed-flag";
import { Icon } from "~/primitives/icon";
import { Touchable } from "~/primitives/touchable";
import { useColors } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";

/** Most tracks start sooner than this, and a spinner would only flash. */
const SPINNER_DELAY_MS = 600;

/** A filled disc of `discSize`, or a plain icon without it. */
export function PlayButton({ discSize }: { discSize?: number }) {
	const { t } = useTranslation();
	const { player } = useAccount();
	const colors = useColors();
	const status = useAtomValue(player.statusAtom);
	const command = status === "paused" ? "play" : "pause";
	const isStalled = useDelayedFlag(
		status === "buffering" || status === "waitingForNetwork",
		SPINNER_DELAY_MS,
	);
	const color = discSize ? "onButton" : "text";
	return (
		<Touchable
			label={t(`player.${command}`)}
			aria-busy={isStalled}
			feedback={discSize ? "dim" : "highlight"}
			onPress={() => player.togglePlayback()}
			style={styles.button(discSize)}
		>
			{isStalled ? (
				<ActivityIndicator aria-hidden color={colors[color]} />
			) : (
				<Icon
					name={command}
					size={discSize && Math.round(discSize * 0.42)}
					color={color}
					isFilled
				/>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: (discSize: number | undefined) => ({
		width: discSize ?? SIZES.touchTarget,
		height: discSize ?? SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.pill,
		backgroundColor: discSize ? theme.colors.button : "transparent",
	}),
}));

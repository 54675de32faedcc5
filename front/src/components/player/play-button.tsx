import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import { Touchable } from "~/primitives/touchable";
import { useColors } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";

/** Most tracks start sooner than this, and a spinner would only flash. */
const SPINNER_DELAY_MS = 600;

function useIsStalled(): boolean {
	const status = useAtomValue(useAccount().player.statusAtom);
	const isLoading = status === "buffering" || status === "waitingForNetwork";
	const [isStalled, setIsStalled] = useState(false);
	useEffect(() => {
		if (!isLoading) return;
		const timeout = setTimeout(() => setIsStalled(true), SPINNER_DELAY_MS);
		return () => {
			clearTimeout(timeout);
			setIsStalled(false);
		};
	}, [isLoading]);
	return isStalled;
}

/** A filled disc of `discSize`, or a plain icon without it. */
export function PlayButton({ discSize }: { discSize?: number }) {
	const { t } = useTranslation();
	const { player } = useAccount();
	const colors = useColors();
	const command = useAtomValue(player.isPlayingAtom) ? "pause" : "play";
	const isStalled = useIsStalled();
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

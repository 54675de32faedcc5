import { Stack, useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { useEffect } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SignedInAccountContext, useClient } from "~/hooks/use-client";
import { useFocusRestoration } from "~/platform/focus-restoration";
import { forgetToast } from "~/primitives/overlay/toast";
import { PlayingColorsProvider } from "../backdrop";
import { PlayerEffects } from "../player/player-effects";

/** Transparent, so that a swipe down uncovers the tabs. */
const PLAYER_OPTIONS = {
	presentation: "transparentModal",
	animation: "slide_from_bottom",
} as const;

/** Browsers keep the screen under a transparent modal in the tab order unless it is inert. */
function StackScene({ children }: PropsWithChildren) {
	const isFocused = useIsFocused();
	const webProps = { inert: !isFocused, ...useFocusRestoration(isFocused) };
	return (
		<View {...webProps} style={styles.scene}>
			{children}
		</View>
	);
}

export function SignedInLayout() {
	const account = useAtomValue(useClient().session.accountAtom);
	useEffect(() => forgetToast, []);
	if (!account) return null;
	return (
		<SignedInAccountContext key={account.userId} value={account}>
			<PlayerEffects />
			<PlayingColorsProvider>
				<Stack
					screenOptions={{ headerShown: false }}
					screenLayout={({ children }) => (
						<StackScene>{children}</StackScene>
					)}
				>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="(player)" options={PLAYER_OPTIONS} />
				</Stack>
			</PlayingColorsProvider>
		</SignedInAccountContext>
	);
}

const styles = StyleSheet.create({ scene: { flex: 1 } });

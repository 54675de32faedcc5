import { SplashScreen, Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useClient } from "~/hooks/use-client";
import { KeyboardProvider } from "~/primitives/keyboard";
import { AppearanceProvider } from "~/theme/appearance";

export function RootLayout() {
	const isSignedIn = useAtomValue(useClient().session.accountAtom) !== null;
	useEffect(() => SplashScreen.hide(), []);
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<AppearanceProvider>
					<Stack screenOptions={{ headerShown: false }}>
						<Stack.Protected guard={isSignedIn}>
							<Stack.Screen name="(signed-in)" />
						</Stack.Protected>
						<Stack.Protected guard={!isSignedIn}>
							<Stack.Screen name="welcome" />
							<Stack.Screen name="code" />
						</Stack.Protected>
					</Stack>
				</AppearanceProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}

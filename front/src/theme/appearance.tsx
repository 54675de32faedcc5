import type { Preference } from "@cratewell/state/device/preferences";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import {
	createContext,
	type PropsWithChildren,
	use,
	useLayoutEffect,
	useMemo,
} from "react";
import { useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { usePreference } from "~/hooks/use-client";
import { THEMES, type ThemeName } from "./tokens";

export const APPEARANCE: Preference<ThemeName | "system"> = {
	key: "appearance",
	defaultValue: "system",
};

export const ThemeNameContext = createContext<ThemeName>("light");

export function AppearanceProvider({ children }: PropsWithChildren) {
	const [appearance] = usePreference(APPEARANCE);
	const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
	const themeName = appearance === "system" ? systemThemeName : appearance;

	useLayoutEffect(() => {
		UnistylesRuntime.setAdaptiveThemes(appearance === "system");
		if (appearance !== "system") UnistylesRuntime.setTheme(appearance);
	}, [appearance]);

	const navigationTheme = useMemo(() => {
		const baseTheme = themeName === "dark" ? DarkTheme : DefaultTheme;
		// Navigators stay transparent so that the backdrop shows through.
		return {
			...baseTheme,
			colors: { ...baseTheme.colors, background: "transparent" },
		};
	}, [themeName]);

	return (
		<ThemeNameContext value={themeName}>
			<StatusBar style={themeName === "dark" ? "light" : "dark"} />
			<ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
		</ThemeNameContext>
	);
}

export function useThemeName(): ThemeName {
	return use(ThemeNameContext);
}

/** Literal colours, for props and calculations. In a stylesheet, use `theme.colors`. */
export function useColors() {
	return THEMES[useThemeName()].colors;
}

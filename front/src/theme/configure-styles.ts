import { StyleSheet } from "react-native-unistyles";
import { BREAKPOINTS, THEMES } from "./tokens";

type Themes = typeof THEMES;
type Breakpoints = typeof BREAKPOINTS;

declare module "react-native-unistyles" {
	interface UnistylesThemes extends Themes {}
	interface UnistylesBreakpoints extends Breakpoints {}
}

StyleSheet.configure({
	themes: THEMES,
	breakpoints: BREAKPOINTS,
	settings: { adaptiveThemes: true },
});

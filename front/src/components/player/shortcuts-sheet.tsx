import { t } from "i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePreference } from "~/hooks/use-client";
import { SheetBody } from "~/primitives/overlay/sheet-body";
import { openSheet } from "~/primitives/overlay/sheet-store";
import { Text } from "~/primitives/text";
import { SettingSwitch } from "../settings";
import { SHORTCUT_KEYS, SHORTCUTS_ENABLED } from "./shortcuts";

const COMMAND_NAMES = Object.keys(
	SHORTCUT_KEYS,
) as (keyof typeof SHORTCUT_KEYS)[];
const KEY_CAPTIONS: Record<string, string> = {
	ArrowLeft: "←",
	ArrowRight: "→",
	ArrowUp: "↑",
	ArrowDown: "↓",
	Escape: "Esc",
};

function ShortcutList() {
	const [isEnabled, setIsEnabled] = usePreference(SHORTCUTS_ENABLED);
	return (
		<>
			<SettingSwitch
				icon="keyboard"
				label={t("player.shortcuts.enabled")}
				value={isEnabled}
				onChange={setIsEnabled}
			/>
			<SheetBody>
				<View role="list">
					{COMMAND_NAMES.map((name) => (
						<View key={name} role="listitem" style={styles.row}>
							<Text style={styles.command}>
								{t(`player.shortcuts.${name}`)}
							</Text>
							{SHORTCUT_KEYS[name].split("+").map((key) => (
								<Text
									key={key}
									variant="caption"
									align="center"
									style={styles.key}
								>
									{KEY_CAPTIONS[key] ?? key}
								</Text>
							))}
						</View>
					))}
				</View>
			</SheetBody>
		</>
	);
}

export function openShortcutsSheet(): void {
	openSheet({
		title: t("player.shortcuts.title"),
		content: <ShortcutList />,
	});
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingVertical: 3,
	},
	command: { flex: 1 },
	key: {
		minWidth: 28,
		paddingHorizontal: 8,
		paddingVertical: 3,
		borderRadius: 6,
		borderWidth: 1,
		borderColor: theme.colors.divider,
		backgroundColor: theme.colors.fill,
	},
}));

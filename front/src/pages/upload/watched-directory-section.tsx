import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import {
	SettingButton,
	SettingRow,
	SettingsSection,
} from "~/components/settings";
import { useAccount } from "~/hooks/use-client";
import { Text } from "~/primitives/text";
import { confirmOwnership } from "./add-files";

/** Renders nothing where the platform cannot watch a directory. */
export function WatchedDirectorySection() {
	const { t } = useTranslation();
	const account = useAccount();
	const { watcher } = account.uploads;
	const directory = useAtomValue(watcher.directoryAtom);
	if (!watcher.isSupported) return null;

	async function startWatching() {
		if (await confirmOwnership(account)) await watcher.chooseDirectory();
	}

	if (!directory)
		return (
			<SettingsSection title={t("uploads.watch.title")}>
				<SettingButton
					icon="directory"
					label={t("uploads.watch.choose")}
					description={t("uploads.watch.chooseHint")}
					onPress={() => runCommand(startWatching)}
				/>
			</SettingsSection>
		);
	return (
		<View style={styles.section}>
			<SettingsSection title={t("uploads.watch.title")}>
				<SettingRow
					icon={
						directory.status === "watching"
							? "directory"
							: "warning"
					}
					label={directory.name}
					description={t(`uploads.watch.${directory.status}`)}
				/>
				{directory.status === "needsPermission" && (
					<SettingButton
						icon="privacy"
						label={t("uploads.watch.allow")}
						onPress={() =>
							runCommand(() => watcher.requestPermission())
						}
					/>
				)}
				<SettingButton
					icon="close"
					label={t("uploads.watch.stop")}
					onPress={() => runCommand(() => watcher.stopWatching())}
				/>
			</SettingsSection>
			<Text variant="caption" color="secondary">
				{t("uploads.watch.hiddenNames")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({ section: { gap: 8 } });

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SettingsSection } from "~/components/settings";
import { StorageMeter } from "~/components/storage-meter";
import { Icon } from "~/primitives/icon";

/** The icon tells the meter apart from the progress bars around it. */
export function StorageLine() {
	return (
		<View style={styles.line}>
			<Icon name="storage" size={22} />
			<View style={styles.meter}>
				<StorageMeter />
			</View>
		</View>
	);
}

export function StorageSection() {
	const { t } = useTranslation();
	return (
		<SettingsSection title={t("common.storage")}>
			<View style={styles.row}>
				<StorageLine />
			</View>
		</SettingsSection>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingHorizontal: 16,
	},
	meter: { flex: 1, paddingTop: 6 },
	row: { paddingVertical: 14 },
});

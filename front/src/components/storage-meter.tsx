import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useUser } from "~/hooks/use-client";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { formatBytes } from "~/translations/format";

export function StorageMeter() {
	const { t } = useTranslation();
	const { usedBytes, quotaBytes } = useUser();
	const isOverQuota = usedBytes > quotaBytes;
	return (
		<View style={styles.container}>
			<ProgressBar
				label={t("common.storage")}
				fraction={usedBytes / quotaBytes}
				height={6}
				color={isOverQuota ? "error" : "text"}
			/>
			<Text color={isOverQuota ? "error" : "secondary"}>
				{t("common.storageUsed", {
					used: formatBytes(usedBytes),
					quota: formatBytes(quotaBytes),
				})}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({ container: { gap: 8 } });

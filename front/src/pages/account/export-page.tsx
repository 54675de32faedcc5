import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { saveArchive } from "~/actions/save-originals";
import { SettingRow, SettingsSection } from "~/components/settings";
import { useAccount, useUser } from "~/hooks/use-client";
import { Button } from "~/primitives/button";
import { showToast } from "~/primitives/overlay/toast";
import { Text } from "~/primitives/text";
import { formatBytes } from "~/translations/format";
import { AccountSubpage } from "./account-subpage";
import { useCommand } from "./queries";

const CONTENTS = [
	{ key: "originals", icon: "song" },
	{ key: "playlists", icon: "playlist" },
	{ key: "edits", icon: "file" },
	{ key: "covers", icon: "image" },
] as const;

export function ExportPage() {
	const { t } = useTranslation();
	const account = useAccount();
	const { usedBytes } = useUser();
	const isEmpty = usedBytes === 0;
	const libraryExport = useCommand(async () => {
		await saveArchive(account, {});
		showToast(t("account.export.started"));
	});
	return (
		<AccountSubpage title={t("account.export.title")}>
			<Text color="secondary">{t("account.export.introduction")}</Text>
			{!isEmpty && (
				<Button
					icon="saveFile"
					label={t("account.export.start", {
						size: formatBytes(usedBytes),
					})}
					isBusy={libraryExport.isPending}
					onPress={() => libraryExport.mutate()}
					style={styles.button}
				/>
			)}
			<Text color="secondary">
				{t(isEmpty ? "account.export.empty" : "account.export.advice")}
			</Text>
			<SettingsSection title={t("account.export.contents")}>
				{CONTENTS.map(({ key, icon }) => (
					<SettingRow
						key={key}
						icon={icon}
						label={t(`account.export.${key}`)}
						description={t(`account.export.${key}Message`)}
					/>
				))}
			</SettingsSection>
		</AccountSubpage>
	);
}

const styles = StyleSheet.create({
	button: { alignSelf: { xs: "stretch", sm: "flex-start" } },
});

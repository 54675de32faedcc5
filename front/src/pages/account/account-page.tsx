import { DELETED_TRACK_RETENTION_DAYS } from "@cratewell/models/deleted-track";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlaybackSettings } from "~/components/player/playback-settings";
import { Screen, ScreenHeader } from "~/components/screen";
import { SettingButton, SettingsSection } from "~/components/settings";
import { APP_VERSION } from "~/diagnostics/app-version";
import { useLayout } from "~/hooks/use-layout";
import { DownloadSettings } from "~/pages/downloads/download-settings";
import { ScrollColumn } from "~/primitives/scroll-column";
import { Text } from "~/primitives/text";
import { SIZES } from "~/theme/tokens";
import { AccountSummary } from "./account-summary";
import { AppearanceSettings } from "./appearance-settings";
import { useRestorePurchases } from "./plans/use-purchases";
import { SignOutButton } from "./sign-out-button";

function MusicSettings() {
	const { t } = useTranslation();
	return (
		<SettingsSection title={t("account.musicSection")}>
			<SettingButton
				icon="recent"
				label={t("account.deleted.title")}
				description={t("account.deleted.summary", {
					days: DELETED_TRACK_RETENTION_DAYS,
				})}
				href="/account/deleted"
			/>
			<SettingButton
				icon="saveFile"
				label={t("account.export.title")}
				description={t("account.export.summary")}
				href="/account/export"
			/>
		</SettingsSection>
	);
}

function AccountSettings() {
	const { t } = useTranslation();
	const restoration = useRestorePurchases();
	return (
		<SettingsSection title={t("account.accountSection")}>
			<SettingButton
				icon="devices"
				label={t("account.devices.title")}
				href="/account/devices"
			/>
			<SettingButton
				icon="privacy"
				label={t("account.data.title")}
				href="/account/data"
			/>
			<SettingButton
				icon="retry"
				label={t("account.plans.restore")}
				disabled={restoration.isPending}
				onPress={() => restoration.mutate()}
			/>
			<SignOutButton />
			<SettingButton
				icon="delete"
				label={t("account.deletion.title")}
				href="/account/delete"
				isDestructive
			/>
		</SettingsSection>
	);
}

export function AccountPage() {
	const { t } = useTranslation();
	const hasTwoColumns = useLayout().contentWidth >= SIZES.twoColumns;
	return (
		<Screen title={t("account.title")}>
			<ScreenHeader title={t("account.title")} />
			<ScrollColumn>
				<AccountSummary />
				<View style={styles.columns(hasTwoColumns)}>
					<View style={styles.column(hasTwoColumns)}>
						<PlaybackSettings />
						<DownloadSettings />
						<AppearanceSettings />
					</View>
					<View style={styles.column(hasTwoColumns)}>
						<MusicSettings />
						<AccountSettings />
						<Text
							variant="caption"
							color="secondary"
							align="center"
						>
							{t("account.version", { version: APP_VERSION })}
						</Text>
					</View>
				</View>
			</ScrollColumn>
		</Screen>
	);
}

const styles = StyleSheet.create({
	columns: (hasTwoColumns: boolean) => ({
		flexDirection: hasTwoColumns ? "row" : "column",
		rowGap: 16,
		columnGap: 24,
	}),
	column: (hasTwoColumns: boolean) => ({
		flex: hasTwoColumns ? 1 : undefined,
		gap: 16,
	}),
});

import { DELETED_TRACK_RETENTION_DAYS } from "@cratewell/models/deleted-track";
import { useTranslation } from "react-i18next";
import { PlaybackSettings } from "~/components/player/playback-settings";
import { Screen, ScreenHeader } from "~/components/screen";
import { SettingButton, SettingsSection } from "~/components/settings";
import { APP_VERSION } from "~/diagnostics/app-version";
import { DownloadSettings } from "~/pages/downloads/download-settings";
import { ScrollColumn } from "~/primitives/scroll-column";
import { Text } from "~/primitives/text";
import { AccountSummary } from "./account-summary";
import { AppearanceSettings } from "./appearance-settings";
import { useRestorePurchases } from "./plans/use-purchases";
import { SignOutButton } from "./sign-out-button";
import { useAccountBackdrop } from "./use-account-backdrop";

export function AccountPage() {
	const { t } = useTranslation();
	const restoration = useRestorePurchases();
	return (
		<Screen
			title={t("account.title")}
			backdropColors={useAccountBackdrop()}
		>
			<ScreenHeader title={t("account.title")} />
			<ScrollColumn>
				<AccountSummary />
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
				<PlaybackSettings />
				<DownloadSettings />
				<AppearanceSettings />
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
				<Text variant="caption" color="secondary" align="center">
					{t("account.version", { version: APP_VERSION })}
				</Text>
			</ScrollColumn>
		</Screen>
	);
}

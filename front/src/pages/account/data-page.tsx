import { CRASH_REPORT_RETENTION_DAYS } from "@cratewell/models/crash-report";
import { useTranslation } from "react-i18next";
import {
	SettingButton,
	SettingRow,
	SettingsSection,
} from "~/components/settings";
import { Text } from "~/primitives/text";
import { AccountSubpage } from "./account-subpage";

const DATA_CATEGORIES = [
	{ key: "contact", icon: "mail" },
	{ key: "content", icon: "library" },
	{ key: "purchases", icon: "plan" },
	{ key: "searches", icon: "search" },
	{ key: "identifiers", icon: "devices" },
	{ key: "usage", icon: "mostPlayed" },
	{ key: "diagnostics", icon: "warning" },
] as const;

export function DataPage() {
	const { t } = useTranslation();
	return (
		<AccountSubpage title={t("account.data.title")}>
			<Text color="secondary">{t("account.data.introduction")}</Text>
			<SettingsSection title={t("account.data.section")}>
				{DATA_CATEGORIES.map(({ key, icon }) => (
					<SettingRow
						key={key}
						icon={icon}
						label={t(`account.data.${key}.label`)}
						description={t(`account.data.${key}.description`, {
							days: CRASH_REPORT_RETENTION_DAYS,
						})}
					/>
				))}
			</SettingsSection>
			<SettingsSection title={t("account.data.choices")}>
				<SettingButton
					icon="saveFile"
					label={t("account.export.title")}
					href="/account/export"
				/>
				<SettingButton
					icon="delete"
					label={t("account.deletion.title")}
					href="/account/delete"
					isDestructive
				/>
			</SettingsSection>
		</AccountSubpage>
	);
}

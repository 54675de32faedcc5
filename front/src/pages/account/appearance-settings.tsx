import { useTranslation } from "react-i18next";
import { SettingChoice, SettingsSection } from "~/components/settings";
import { usePreference } from "~/hooks/use-client";
import { APPEARANCE } from "~/theme/appearance";

const APPEARANCES = ["system", "light", "dark"] as const;

export function AppearanceSettings() {
	const { t } = useTranslation();
	const [appearance, setAppearance] = usePreference(APPEARANCE);
	return (
		<SettingsSection title={t("account.appearance.title")}>
			<SettingChoice
				icon="theme"
				label={t("account.appearance.theme")}
				value={appearance}
				onChange={setAppearance}
				options={APPEARANCES.map((value) => ({
					value,
					label: t(`account.appearance.${value}`),
				}))}
			/>
		</SettingsSection>
	);
}

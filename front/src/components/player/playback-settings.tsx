import { DATA_SAVER } from "@cratewell/state/player/data-saver";
import { VOLUME_LEVELLING } from "@cratewell/state/player/levelling";
import { useTranslation } from "react-i18next";
import { usePreference } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { HAS_SHORTCUT_KEYS } from "~/platform/shortcut-keys";
import { SettingButton, SettingChoice, SettingsSection } from "../settings";
import { openShortcutsSheet } from "./shortcuts-sheet";

const LEVELLING_MODES = ["off", "track", "album"] as const;
const DATA_SAVER_MODES = ["off", "cellular", "always"] as const;

export function PlaybackSettings() {
	const { t } = useTranslation();
	const { isWide } = useLayout();
	const [levelling, setLevelling] = usePreference(VOLUME_LEVELLING);
	const [dataSaver, setDataSaver] = usePreference(DATA_SAVER);
	return (
		<SettingsSection title={t("player.settings.title")}>
			<SettingChoice
				icon="sound"
				label={t("player.settings.levelling")}
				description={t("player.settings.levellingDescription")}
				value={levelling}
				onChange={setLevelling}
				options={LEVELLING_MODES.map((value) => ({
					value,
					label: t(`player.settings.levellingModes.${value}`),
				}))}
			/>
			<SettingChoice
				icon="wifi"
				label={t("player.settings.dataSaver")}
				description={t("player.settings.dataSaverDescription")}
				value={dataSaver}
				onChange={setDataSaver}
				options={DATA_SAVER_MODES.map((value) => ({
					value,
					label: t(`player.settings.dataSaverModes.${value}`),
				}))}
			/>
			{HAS_SHORTCUT_KEYS && isWide && (
				<SettingButton
					icon="keyboard"
					label={t("player.shortcuts.title")}
					onPress={openShortcutsSheet}
				/>
			)}
		</SettingsSection>
	);
}

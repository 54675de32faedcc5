import { WIFI_ONLY_DOWNLOADS } from "@cratewell/state/downloads/download-queue";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import {
	SettingButton,
	SettingSwitch,
	SettingsSection,
} from "~/components/settings";
import { useAccount, usePreference } from "~/hooks/use-client";
import { useFocusedAtomValue } from "~/hooks/use-focused-atom-value";
import { installOfferAtom } from "~/platform/installation/installation-state";
import { formatBytes } from "~/translations/format";

export function DownloadSettings() {
	const { t } = useTranslation();
	const usedBytes = useFocusedAtomValue(
		useAccount().downloads.lists.usedBytesAtom,
	);
	const installOffer = useAtomValue(installOfferAtom);
	const [isWifiOnly, setIsWifiOnly] = usePreference(WIFI_ONLY_DOWNLOADS);
	return (
		<SettingsSection title={t("common.navigation.downloads")}>
			<SettingSwitch
				icon="wifi"
				label={t("downloads.settings.wifiOnly")}
				description={t("downloads.settings.wifiOnlyDescription")}
				value={isWifiOnly}
				onChange={setIsWifiOnly}
			/>
			<SettingButton
				icon="download"
				href="/downloads"
				label={t("downloads.manage")}
				description={t("downloads.usedSpace", {
					size: formatBytes(usedBytes),
				})}
			/>
			{installOffer && (
				<SettingButton
					icon="devices"
					label={t("downloads.settings.install")}
					description={t("downloads.settings.installDescription")}
					onPress={() => runCommand(installOffer.install)}
				/>
			)}
		</SettingsSection>
	);
}

import { useTranslation } from "react-i18next";
import { SettingRow, SettingsSection } from "~/components/settings";
import { KIND_ICONS } from "./upload-row";

const SIDECAR_KINDS = ["cover", "lyrics", "playlist", "cueSheet"] as const;

/** Tells which files beside the audio are imported with it. */
export function ExtrasSection() {
	const { t } = useTranslation();
	return (
		<SettingsSection title={t("uploads.extras.title")}>
			{SIDECAR_KINDS.map((kind) => (
				<SettingRow
					key={kind}
					icon={KIND_ICONS[kind]}
					label={t(`uploads.extras.${kind}`)}
					description={t(`uploads.extras.${kind}Hint`)}
				/>
			))}
		</SettingsSection>
	);
}

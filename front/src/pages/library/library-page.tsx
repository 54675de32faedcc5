import { Tabs } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen, ScreenHeader } from "~/components/screen";
import { TAB_NAVIGATOR_PROPS } from "~/components/shell/tab-options";
import { useLayout } from "~/hooks/use-layout";
import { SectionTabs } from "./section-tabs";

export function LibraryPage() {
	const { t } = useTranslation();
	const { isWide } = useLayout();
	const title = t("common.navigation.library");
	return (
		<Screen title={title}>
			<ScreenHeader title={title} />
			{!isWide && <SectionTabs />}
			<Tabs {...TAB_NAVIGATOR_PROPS} tabBar={() => null} />
		</Screen>
	);
}

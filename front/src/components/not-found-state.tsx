import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/primitives/empty-state";

export function NotFoundState() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="disc"
			title={t("common.notFound.title")}
			message={t("common.notFound.message")}
			action={{
				label: t("common.notFound.action"),
				onPress: () => router.dismissTo("/"),
			}}
		/>
	);
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen";
import { EmptyState } from "~/primitives/empty-state";

export function NotFoundPage() {
	const { t } = useTranslation();
	return (
		<Screen title={t("common.notFound.title")}>
			<EmptyState
				icon="disc"
				title={t("common.notFound.title")}
				message={t("common.notFound.message")}
				action={{
					label: t("common.notFound.action"),
					onPress: () => router.replace("/"),
				}}
			/>
		</Screen>
	);
}

import { useTranslation } from "react-i18next";
import { NotFoundState } from "~/components/not-found-state";
import { Screen } from "~/components/screen";

export function NotFoundPage() {
	const { t } = useTranslation();
	return (
		<Screen title={t("common.notFound.title")}>
			<NotFoundState />
		</Screen>
	);
}

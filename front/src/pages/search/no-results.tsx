import { useTranslation } from "react-i18next";
import { EmptyState } from "~/primitives/empty-state";

export function NoResults() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="search"
			title={t("library.search.noResults")}
			message={t("library.search.noResultsMessage")}
		/>
	);
}

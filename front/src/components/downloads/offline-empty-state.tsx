import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { EmptyState } from "~/primitives/empty-state";

/** For a tab with nothing downloaded, which must not claim that the library is empty. */
export function OfflineEmptyState() {
	const { t } = useTranslation();
	const { connectivity } = useAccount();
	return (
		<EmptyState
			icon="offline"
			title={t("downloads.offline.emptyTitle")}
			message={t("downloads.offline.emptyMessage")}
			action={{
				label: t("common.tryAgain"),
				variant: "outlined",
				onPress: () => connectivity.probeServer(),
			}}
		/>
	);
}

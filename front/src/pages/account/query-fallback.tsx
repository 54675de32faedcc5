import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListSkeleton } from "~/components/skeleton";
import { useIsOnline } from "~/hooks/use-client";
import { EmptyState } from "~/primitives/empty-state";
import { formatError } from "~/translations/format";

interface QueryFallbackProps {
	query: UseQueryResult;
	skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
	query,
	skeleton = <ListSkeleton />,
}: QueryFallbackProps) {
	const { t } = useTranslation();
	if (!useIsOnline())
		return (
			<EmptyState
				icon="offline"
				title={t("account.offline.title")}
				message={t("account.offline.message")}
			/>
		);
	if (!query.isError) return skeleton;
	return (
		<EmptyState
			icon="warning"
			title={t("account.loadFailed")}
			message={formatError(query.error)}
			action={{
				label: t("common.tryAgain"),
				onPress: () => query.refetch(),
			}}
		/>
	);
}

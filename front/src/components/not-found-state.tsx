import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useClient } from "~/hooks/use-client";
import { EmptyState } from "~/primitives/empty-state";

export function NotFoundState() {
	const { t } = useTranslation();
	const isSignedIn = useAtomValue(useClient().session.accountAtom) !== null;
	return (
		<EmptyState
			icon="disc"
			title={t("common.notFound.title")}
			message={t("common.notFound.message")}
			action={{
				label: t("common.notFound.action"),
				onPress: () => router.dismissTo(isSignedIn ? "/" : "/welcome"),
			}}
		/>
	);
}

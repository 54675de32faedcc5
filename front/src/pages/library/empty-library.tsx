import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfflineEmptyState } from "~/components/downloads/offline-empty-state";
import { useAccount } from "~/hooks/use-client";
import { useIsOffline } from "~/hooks/use-downloads";
import { EmptyState } from "~/primitives/empty-state";
import { SectionHeader } from "./section-header";

/** `skeleton` shows until the first sync, in the shape of the section's items. */
export function EmptyLibrary({ skeleton }: { skeleton: ReactNode }) {
	const { t } = useTranslation();
	const { library } = useAccount();
	const isLoaded = useAtomValue(library.isLoadedAtom);
	const hasSynced = useAtomValue(library.hasSyncedAtom);
	if (useIsOffline() && isLoaded) return <OfflineEmptyState />;
	if (!hasSynced)
		return (
			<>
				<SectionHeader summary={t("common.loading")} />
				{skeleton}
			</>
		);
	return (
		<EmptyState
			icon="library"
			title={t("library.empty.title")}
			message={t("library.empty.message")}
			action={{
				label: t("common.navigation.upload"),
				icon: "upload",
				onPress: () => router.navigate("/upload"),
			}}
		/>
	);
}

import { FAVORITES_LIST_ID } from "@cratewell/state/downloads/download-requests";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import {
	GENERATED_LIST_ICONS,
	GeneratedListScreen,
} from "~/components/collection/generated-list-screen";
import { MissingScreen } from "~/components/collection/missing-screen";
import { Screen, ScreenHeader } from "~/components/screen";
import { useAccount } from "~/hooks/use-client";
import { EmptyState } from "~/primitives/empty-state";
import { ScrollColumn } from "~/primitives/scroll-column";
import { SMART_LISTS } from "./smart-lists";

function SmartListScreen({
	kind,
}: {
	kind: (typeof SMART_LISTS)[number]["kind"];
}) {
	const { t } = useTranslation();
	const { library } = useAccount();
	const trackIds = useAtomValue(library.songs.getSmartListAtom(kind));
	const hasSynced = useAtomValue(library.hasSyncedAtom);
	const name = t(`library.smartLists.${kind}.title`);
	if (trackIds.length > 0)
		return (
			<GeneratedListScreen
				kind={kind}
				name={name}
				trackIds={trackIds}
				listId={kind === "favorites" ? FAVORITES_LIST_ID : undefined}
			/>
		);
	if (!hasSynced) return <MissingScreen isLoading />;
	return (
		<Screen title={name}>
			<ScreenHeader hasBackButton title={name} />
			<ScrollColumn>
				<EmptyState
					icon={GENERATED_LIST_ICONS[kind]}
					title={t(`library.smartLists.${kind}.emptyTitle`)}
					message={t(`library.smartLists.${kind}.emptyMessage`)}
					action={{
						label: t("library.smartLists.browse"),
						onPress: () => router.dismissTo("/"),
					}}
				/>
			</ScrollColumn>
		</Screen>
	);
}

export function SmartListPage() {
	const { slug } = useLocalSearchParams<{ slug: string }>();
	const smartList = SMART_LISTS.find((list) => list.slug === slug);
	return smartList ? (
		<SmartListScreen kind={smartList.kind} />
	) : (
		<MissingScreen />
	);
}

import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { GeneratedListScreen } from "~/components/collection/generated-list-screen";
import { MissingScreen } from "~/components/collection/missing-screen";
import { useMixes } from "./use-mixes";

export function MixPage() {
	const { t } = useTranslation();
	const { kind } = useLocalSearchParams<{ kind: string }>();
	const { mixes, isRefreshing } = useMixes();
	const mix = mixes.find((candidate) => candidate.kind === kind);
	if (!mix) return <MissingScreen isLoading={isRefreshing} />;
	return (
		<GeneratedListScreen
			kind={mix.kind}
			name={t(`library.mixes.${mix.kind}.title`)}
			description={t(`library.mixes.${mix.kind}.description`)}
			trackIds={mix.trackIds}
		/>
	);
}

import {
	compareSuggestions,
	type RepairSuggestion,
} from "@cratewell/state/library/repair/suggestion";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { runCommand } from "~/actions/action";
import { MissingScreen } from "~/components/collection/missing-screen";
import { Screen, ScreenHeader } from "~/components/screen";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { ScrollColumn } from "~/primitives/scroll-column";
import { Text } from "~/primitives/text";
import { SuggestionCard } from "./suggestion-card";

const PAGE_SIZE = 20;

export function RepairPage() {
	const { t } = useTranslation();
	const { repair, hasSyncedAtom } = useAccount().library;
	const hasSynced = useAtomValue(hasSyncedAtom);
	const openSuggestions = useAtomValue(repair.suggestionsAtom);
	// An applied suggestion keeps its card, with Undo, until the page closes.
	const [appliedSuggestions, setAppliedSuggestions] = useState<
		RepairSuggestion[]
	>([]);
	const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
	const suggestions = openSuggestions
		.filter(
			({ id }) =>
				!appliedSuggestions.some((applied) => applied.id === id),
		)
		.concat(appliedSuggestions)
		.sort(compareSuggestions);
	const backdropColors = useCoverColors(suggestions[0]?.after.trackIds[0]);
	const title = t("editing.repair.title");

	async function applySuggestion(suggestion: RepairSuggestion) {
		setAppliedSuggestions((applied) => applied.concat(suggestion));
		await repair.applySuggestion(suggestion).catch((error: unknown) => {
			reopenSuggestion(suggestion);
			throw error;
		});
	}

	async function undoSuggestion(suggestion: RepairSuggestion) {
		await repair.undoSuggestion(suggestion);
		reopenSuggestion(suggestion);
	}

	function reopenSuggestion(suggestion: RepairSuggestion) {
		setAppliedSuggestions((applied) =>
			applied.filter((other) => other !== suggestion),
		);
	}

	function renderCard(suggestion: RepairSuggestion) {
		const isApplied = appliedSuggestions.includes(suggestion);
		return (
			<SuggestionCard key={suggestion.id} suggestion={suggestion}>
				{isApplied ? (
					<Text role="status" variant="label">
						{t("editing.repair.fixed")}
					</Text>
				) : (
					<Button
						variant="text"
						label={t("editing.repair.dismiss")}
						onPress={() =>
							runCommand(() =>
								repair.dismissSuggestion(suggestion.id),
							)
						}
					/>
				)}
				<Button
					variant="outlined"
					icon={isApplied ? "retry" : "repair"}
					label={t(isApplied ? "editing.undo" : "editing.repair.fix")}
					onPress={() =>
						runCommand(() =>
							isApplied
								? undoSuggestion(suggestion)
								: applySuggestion(suggestion),
						)
					}
				/>
			</SuggestionCard>
		);
	}

	// Half an album would look split.
	if (!hasSynced) return <MissingScreen isLoading />;
	return (
		<Screen title={title} backdropColors={backdropColors}>
			<ScreenHeader hasBackButton title={title} />
			{suggestions.length > 0 ? (
				<ScrollColumn>
					<Text color="secondary">
						{t("editing.repair.introduction")}
					</Text>
					{suggestions.slice(0, visibleCount).map(renderCard)}
					{suggestions.length > visibleCount && (
						<Button
							variant="outlined"
							label={t("editing.repair.showMore")}
							onPress={() =>
								setVisibleCount(visibleCount + PAGE_SIZE)
							}
						/>
					)}
				</ScrollColumn>
			) : (
				<ScrollColumn>
					<EmptyState
						icon="repair"
						title={t("editing.repair.emptyTitle")}
						message={t("editing.repair.emptyMessage")}
						action={{
							label: t("editing.repair.emptyAction"),
							onPress: () => router.dismissTo("/albums"),
						}}
					/>
				</ScrollColumn>
			)}
		</Screen>
	);
}

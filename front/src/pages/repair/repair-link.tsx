import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { Chip } from "~/primitives/chip";

function RepairChip() {
	const { t } = useTranslation();
	const count = useAtomValue(
		useAccount().library.repair.suggestionsAtom,
	).length;
	if (count === 0) return null;
	return (
		<Chip
			href="/repair"
			icon="repair"
			label={t("editing.repair.open", { count })}
		/>
	);
}

/** Leads from Albums to the repair suggestions. Finding them reads every album, so it waits until the list shows. */
export function RepairLink() {
	const hasSynced = useAtomValue(useAccount().library.hasSyncedAtom);
	const isShown = useDeferredValue(useIsFocused() && hasSynced, false);
	return isShown && <RepairChip />;
}

import { useFocusEffect } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { useCallback } from "react";
import { useAccount } from "~/hooks/use-client";
import { useCoverColors } from "~/hooks/use-cover-colors";

/** Keeps the fallback colours from flashing while the library loads. */
const NO_COLORS: readonly string[] = [];

export const sectionColorsAtom = atom<readonly string[] | undefined>(NO_COLORS);

/** Tints the Library with a track's cover while the calling section shows. */
export function useSectionBackdrop(trackId: string | undefined): void {
	const hasSynced = useAtomValue(useAccount().library.hasSyncedAtom);
	const colors =
		useCoverColors(trackId) ?? (hasSynced ? undefined : NO_COLORS);
	const setColors = useSetAtom(sectionColorsAtom);
	useFocusEffect(useCallback(() => setColors(colors), [colors, setColors]));
}

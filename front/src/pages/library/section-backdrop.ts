import { useFocusEffect } from "expo-router";
import { atom, useSetAtom } from "jotai";
import { useCallback } from "react";
import { useCoverColors } from "~/hooks/use-cover-colors";

export const sectionColorsAtom = atom<readonly string[] | undefined>(undefined);

/** Tints the Library with a track's cover while the calling section shows. */
export function useSectionBackdrop(trackId: string | undefined): void {
	const colors = useCoverColors(trackId);
	const setColors = useSetAtom(sectionColorsAtom);
	useFocusEffect(useCallback(() => setColors(colors), [colors, setColors]));
}

import { atom, getDefaultStore } from "jotai";
import type { ReactNode } from "react";
import { Keyboard, Platform } from "react-native";

export interface Point {
	x: number;
	y: number;
}

export interface Sheet {
	title: string;
	/** Replaces the default heading, which shows `title`. Null shows none. */
	header?: ReactNode;
	content: ReactNode;
	/** On wide screens, opens a popover at this window position instead of a centred dialog. */
	anchor?: Point;
	/** Called when the sheet closes or another replaces it. */
	onClose?(): void;
}

export const sheetAtom = atom<(Sheet & { id: number }) | null>(null);

let lastSheetId = 0;

/** Shows a bottom sheet on phones and a dialog on wide screens. Replaces an open one. */
export function openSheet(sheet: Sheet): void {
	closeSheet();
	// Elsewhere the sheet's window takes the focus by itself.
	if (Platform.OS === "ios") Keyboard.dismiss();
	lastSheetId += 1;
	getDefaultStore().set(sheetAtom, { ...sheet, id: lastSheetId });
}

export function closeSheet(): void {
	const store = getDefaultStore();
	const sheet = store.get(sheetAtom);
	store.set(sheetAtom, null);
	sheet?.onClose?.();
}

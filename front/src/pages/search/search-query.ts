import { atom } from "jotai";

/** Shared by the Library's search field and the results, so that a keystroke renders only those two. */
export const searchQueryAtom = atom("");

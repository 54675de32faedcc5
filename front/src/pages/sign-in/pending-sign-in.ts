import { atom } from "jotai";

/** The address that a code was sent to. It stays out of the URL, which browsers keep in their history. */
export const pendingEmailAtom = atom<string | null>(null);

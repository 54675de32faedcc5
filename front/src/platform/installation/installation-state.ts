import { atom } from "jotai";

/** Set while the browser offers to install the web app. */
export const installOfferAtom = atom<{ install(): Promise<unknown> } | null>(
	null,
);

/** Set while a new version of the web app is waiting. `apply` reloads the page, unless another tab is open. */
export const pendingUpdateAtom = atom<{
	apply(): Promise<"applied" | "blockedByOtherTabs">;
} | null>(null);

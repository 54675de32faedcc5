import { randomUUID } from "node:crypto";
import type { Plan } from "@cratewell/models/plan";
import type { TrackDetail } from "@cratewell/models/track";
import { createNoiseFile } from "../support/uploads";
import { addTrack } from "./ingest";
import type { MemoryState } from "./memory-state";
import { DEFAULT_SWITCHES, type Switches } from "./switches";

const SEEDED_FILE_BYTES = 244;
const TEST_PURCHASE_KEY = "test";

/** What a test can do besides calling the API. Arguments and results are JSON, so they can cross processes. */
export function createControls(state: MemoryState) {
	function setSwitches(switches: Partial<Switches>): void {
		Object.assign(state.switches, switches);
		state.events.emit("change");
	}

	return {
		setSwitches,
		resetSwitches: () => setSwitches(DEFAULT_SWITCHES),

		/** Adds one track for each item, without an upload. Creates the account if it is new. */
		seedTracks(
			email: string,
			tracks: Partial<TrackDetail>[],
		): TrackDetail[] {
			const account = state.findOrCreateAccount(email);
			return tracks.map((fields) => ({
				...addTrack(
					account,
					createNoiseFile(SEEDED_FILE_BYTES),
					fields,
				),
			}));
		},

		/** Replaces the account's subscriptions. */
		setPlan(email: string, plan: Plan): void {
			const account = state.findOrCreateAccount(email);
			account.subscriptions.clear();
			if (plan !== "free")
				account.subscriptions.set(TEST_PURCHASE_KEY, {
					tier: plan,
					productId: `${plan}_year`,
					period: "year",
					expiresAt: "9999-01-01T00:00:00.000Z",
				});
			account.incrementRevision();
		},

		/** Makes every cursor issued so far answer 410 `cursor_expired`. */
		expireCursors(): void {
			for (const account of state.accountsByEmail.values())
				account.historyId = randomUUID();
			state.events.emit("change");
		},
	};
}

export type Controls = ReturnType<typeof createControls>;

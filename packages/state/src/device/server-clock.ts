import type { Store } from "../store";
import type { Preference, Preferences } from "./preferences";

const CLOCK_OFFSET: Preference<number> = {
	key: "clockOffsetMs",
	defaultValue: 0,
};
/** Smaller changes are network jitter, and not worth a write. */
const PERSISTED_DRIFT_MS = 1_000;

/** The device's clock, corrected by the last known offset to the server's. */
export class ServerClock {
	private readonly store: Store;
	private readonly storedOffsetAtom;
	private offsetMs: number;
	private lastStampMs = 0;

	constructor(store: Store, preferences: Preferences) {
		this.store = store;
		this.storedOffsetAtom = preferences.getAtom(CLOCK_OFFSET);
		this.offsetMs = store.get(this.storedOffsetAtom);
	}

	/** `epochMs` is from a response to a request that began `elapsedMs` ago. */
	recordServerTime(epochMs: number, elapsedMs: number): void {
		// A suspended app handles a response hours late, so only a contradiction changes the offset.
		const ageMs = this.getTimeMs() - epochMs;
		if (ageMs >= 0 && ageMs <= elapsedMs) return;
		this.offsetMs = epochMs - Date.now();
		if (
			Math.abs(this.offsetMs - this.store.get(this.storedOffsetAtom)) <=
			PERSISTED_DRIFT_MS
		)
			return;
		this.store.set(this.storedOffsetAtom, this.offsetMs);
		// A stamp taken while the clock was fast must not hold later stamps in the future.
		this.lastStampMs = Math.min(this.lastStampMs, epochMs);
	}

	getTimeMs(): number {
		return Date.now() + this.offsetMs;
	}

	/** An ISO time that is later than the previous stamp, so two quick edits keep their order. */
	createStamp(): string {
		this.lastStampMs = Math.max(this.getTimeMs(), this.lastStampMs + 1);
		return new Date(this.lastStampMs).toISOString();
	}
}

import { type Atom, atom } from "jotai/vanilla";
import { unsubscribeOnAbort } from "../store";
import type { PlayerState } from "./player-state";

export const SLEEP_PRESET_MINUTES = [5, 15, 30, 45, 60];
const FADE_DURATION_MS = 10_000;

type SleepSetting =
	| { mode: "minutes"; minutes: number; endsAtMs: number }
	| { mode: "endOfTrack" };

/** At zero the volume fades for 10 s, then playback pauses, then the volume is restored. */
export class SleepTimer {
	private readonly writableSettingAtom = atom<SleepSetting | null>(null);
	private readonly writableFadeAtom = atom(1);
	/** Null while no timer is set. */
	readonly settingAtom: Atom<SleepSetting | null> = this.writableSettingAtom;
	/** Falls from 1 to 0 during the fade. */
	readonly fadeLevelAtom: Atom<number> = this.writableFadeAtom;
	readonly stopsAfterTrackAtom = atom(
		(get) => get(this.settingAtom)?.mode === "endOfTrack",
	);
	private readonly state: PlayerState;
	private readonly pausePlayback: () => void;
	private timeout?: ReturnType<typeof setTimeout>;

	constructor(state: PlayerState, pausePlayback: () => void) {
		this.state = state;
		this.pausePlayback = pausePlayback;
		state.onEvents(["progressed"], () => this.updateFade());
		// Pausing during the fade ends the timer, and one that ran out while paused must not stop the next play.
		state.watchAtoms([state.isPlayingAtom], () => {
			if (this.getOverdueMs() >= 0) this.cancelTimer();
		});
		unsubscribeOnAbort(state.context.signal, () =>
			clearTimeout(this.timeout),
		);
	}

	startCountdown(minutes: number): void {
		const endsAtMs = Date.now() + minutes * 60_000;
		this.applySetting({ mode: "minutes", minutes, endsAtMs });
		this.scheduleUpdate();
	}

	stopAfterTrack(): void {
		this.applySetting({ mode: "endOfTrack" });
	}

	cancelTimer(): void {
		this.applySetting(null);
	}

	private applySetting(setting: SleepSetting | null): void {
		clearTimeout(this.timeout);
		this.state.store.set(this.writableSettingAtom, setting);
		this.state.store.set(this.writableFadeAtom, 1);
	}

	/** Time since the countdown reached zero. Negative before that, and without a countdown. */
	private getOverdueMs(): number {
		const setting = this.state.store.get(this.settingAtom);
		return setting?.mode === "minutes"
			? Date.now() - setting.endsAtMs
			: Number.NEGATIVE_INFINITY;
	}

	private updateFade(): void {
		const overdueMs = this.getOverdueMs();
		if (overdueMs < 0) return;
		if (this.state.isPlaying && overdueMs < FADE_DURATION_MS) {
			const fadeLevel = 1 - overdueMs / FADE_DURATION_MS;
			this.state.store.set(this.writableFadeAtom, fadeLevel);
			return;
		}
		this.pausePlayback();
		this.cancelTimer();
	}

	/** Covers the start and the end of the fade while paused or stalled, when no progress arrives. */
	private scheduleUpdate(): void {
		const overdueMs = this.getOverdueMs();
		if (!Number.isFinite(overdueMs)) return;
		this.timeout = setTimeout(
			() => {
				this.updateFade();
				this.scheduleUpdate();
			},
			overdueMs < 0 ? -overdueMs : FADE_DURATION_MS - overdueMs,
		);
	}
}

import { type Atom, atom } from "jotai/vanilla";
import type { Preference } from "../device/preferences";
import type { PlayerState } from "./player-state";

const VOLUME_LEVEL: Preference<number> = { key: "volume", defaultValue: 1 };

/** The app's own volume control, combined with the sleep timer's fade. */
export class Volume {
	/** The slider's position, from 0 to 1. Zero while muted. */
	readonly levelAtom: Atom<number>;
	private readonly state: PlayerState;
	private readonly isMutedAtom = atom(false);
	/** The last level above zero, so that a launch is never silent. */
	private readonly storedLevelAtom;

	constructor(state: PlayerState, fadeLevelAtom: Atom<number>) {
		const { store, context, dependencies } = state;
		this.state = state;
		this.storedLevelAtom = context.preferences.getAtom(VOLUME_LEVEL);
		this.levelAtom = atom((get) =>
			get(this.isMutedAtom) ? 0 : get(this.storedLevelAtom),
		);
		// Squaring makes equal steps of the level sound about equal.
		const applyVolume = () =>
			dependencies.output.setVolume(
				(store.get(this.levelAtom) * store.get(fadeLevelAtom)) ** 2,
			);
		state.watchAtoms([this.levelAtom, fadeLevelAtom], applyVolume);
		applyVolume();
	}

	setLevel(level: number): void {
		const { store } = this.state;
		if (level > 0) store.set(this.storedLevelAtom, Math.min(1, level));
		store.set(this.isMutedAtom, level <= 0);
	}

	toggleMute(): void {
		this.state.store.set(this.isMutedAtom, (isMuted) => !isMuted);
	}
}

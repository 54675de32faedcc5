import type { Mix } from "@cratewell/models/mix";
import { type Atom, atom } from "jotai/vanilla";
import { reportUnexpectedError } from "../sync/background-task";
import { StoredValue } from "../sync/stored-value";
import type { SyncEngine } from "../sync/sync-engine";
import type { LibraryState } from "./library-state";

/** The device's copy of the mixes that the server generates. */
export class Mixes {
	/** Without deleted tracks. Undefined until the mixes have been fetched once on this device. */
	readonly listAtom: Atom<readonly Mix[] | undefined>;
	private readonly state: LibraryState;
	private readonly sync: SyncEngine;
	private readonly storedMixes: StoredValue<Mix[] | null>;

	constructor(state: LibraryState, sync: SyncEngine) {
		this.state = state;
		this.sync = sync;
		this.storedMixes = new StoredValue<Mix[] | null>(
			state.context,
			"library:mixes",
			null,
		);
		let membershipVersion = 0;
		state.tracks.onChange((changes) => {
			if (changes.some(({ previous, next }) => !previous || !next))
				membershipVersion++;
		});
		const membershipAtom = state.createAtom(() => membershipVersion);
		this.listAtom = atom((get) => {
			get(membershipAtom);
			return get(this.storedMixes.valueAtom)?.map((mix) => ({
				...mix,
				trackIds: mix.trackIds.filter((id) => state.tracks.getItem(id)),
			}));
		});
	}

	/** Call it when mixes are shown. Resolves to false, keeping the stored mixes, if the request fails. */
	async refreshMixes(): Promise<boolean> {
		const { context } = this.state;
		try {
			// The server can only mix the favorites and plays that it has received.
			await this.sync.pushOutbox();
			const mixes = await context.api.library.getMixes();
			await this.storedMixes.updateValue(() => mixes);
			return true;
		} catch (error) {
			reportUnexpectedError(context, error);
			return false;
		}
	}
}

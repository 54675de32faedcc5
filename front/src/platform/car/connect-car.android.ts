import { createBrowseTreeAtom } from "@cratewell/state/car/browse-tree";
import {
	playBrowseItem,
	playVoiceQuery,
	resumeQueue,
} from "@cratewell/state/car/car-playback";
import type { Account, Client } from "@cratewell/state/client";
import { unsubscribeOnAbort } from "@cratewell/state/store";
import { File, Paths } from "expo-file-system";
import { type Atom, atom } from "jotai";
import TrackPlayer, { Event } from "react-native-track-player";
import { reportError } from "~/diagnostics/report-error";
import { createCarLabels } from "./car-labels";

/** BrowseTree.kt, in patches/, watches this file and serves it to Android Auto. */
const TREE_FILE_NAME = "car-browse-tree.json";

function syncTreeFile(
	{ device, session }: Client,
	hasCarConnectedAtom: Atom<boolean>,
): void {
	const { store, signal } = device;
	const treeAtom = createBrowseTreeAtom(
		session.accountAtom,
		createCarLabels(),
	);
	// Without a car, only the signed-out tree is built: it erases the last account's names.
	const jsonAtom = atom((get) => {
		const isNeeded = get(hasCarConnectedAtom) || !get(session.accountAtom);
		const tree = isNeeded ? get(treeAtom) : null;
		return tree && JSON.stringify(tree);
	});

	function writeTreeFile(): void {
		try {
			const json = store.get(jsonAtom);
			if (json) new File(Paths.document, TREE_FILE_NAME).write(json);
		} catch (error) {
			// A full disk must not fail the edit or sign-out that changed the tree.
			reportError(error);
		}
	}

	unsubscribeOnAbort(signal, store.sub(jsonAtom, writeTreeFile));
	writeTreeFile();
}

/** Subscribes at once: the service replays the car's early events as soon as the player is set up. */
export function connectCar(clientPromise: Promise<Client | null>): void {
	// Never reset, since Android reports no reliable disconnection of a car.
	const hasCarConnectedAtom = atom(false);

	function runWithClient(task: (client: Client) => unknown): void {
		clientPromise
			.then((client) => client && task(client))
			.catch(reportError);
	}

	function runWithAccount(task: (account: Account) => Promise<void>): void {
		runWithClient(({ device, session }) => {
			const account = device.store.get(session.accountAtom);
			return account && task(account);
		});
	}

	runWithClient((client) => syncTreeFile(client, hasCarConnectedAtom));
	TrackPlayer.addEventListener(Event.AndroidConnectorConnected, (event) => {
		if (event.isAutoCompanionController || event.isAutomotiveController)
			runWithClient(({ device }) =>
				device.store.set(hasCarConnectedAtom, true),
			);
	});
	// Play arrives as this event while the native queue is empty, as it is after a cold start.
	TrackPlayer.addEventListener(Event.PlaybackResume, () =>
		runWithAccount(resumeQueue),
	);
	TrackPlayer.addEventListener(Event.RemotePlayId, ({ id }) =>
		runWithAccount((account) => playBrowseItem(account, id)),
	);
	TrackPlayer.addEventListener(Event.RemotePlaySearch, ({ query }) =>
		runWithAccount((account) => playVoiceQuery(account, query)),
	);
}

import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import type { BrowseTree } from "@cratewell/state/car/browse-item";
import { File, Paths } from "expo-file-system";
import { nativePlayer } from "./track-player";

/** The patched library's source, from which this fake takes its file name and root ids. */
export const browseTreeKotlin = readFileSync(
	join(
		dirname(require.resolve("react-native-track-player/package.json")),
		"android/src/main/java/com/doublesymmetry/trackplayer/service/BrowseTree.kt",
	),
	"utf8",
);

let rootId = "";
let visibleListId = "";

function getKotlinConstant(name: string): string {
	return browseTreeKotlin.match(new RegExp(`const val ${name} = "(.+)"`))[1];
}

function readTree(): BrowseTree {
	const file = new File(Paths.document, getKotlinConstant("TREE_FILE_NAME"));
	return file.exists ? JSON.parse(file.textSync()) : {};
}

function listTitles(listId: string): string[] {
	return (readTree()[listId] ?? []).map(({ title }) => title);
}

function findItem(listId: string, title: string) {
	return readTree()[listId].find((item) => item.title === title);
}

/** Stands in for the car and for the patched MusicService. */
export const androidAuto = {
	readTree,
	connect(tabLimit = 4) {
		rootId = getKotlinConstant(
			tabLimit >= 5 ? "FIVE_TAB_ROOT_ID" : "FOUR_TAB_ROOT_ID",
		);
		nativePlayer.emitEvent("android-controller-connected", {
			package: "com.google.android.projection.gearhead",
			isAutoCompanionController: true,
		});
	},
	listTabTitles: () => listTitles(rootId),
	listRowTitles: () => listTitles(visibleListId),
	selectTab(title: string) {
		const { id, kind } = findItem(rootId, title);
		if (kind !== "list") throw new Error("A tab must be browsable");
		visibleListId = id;
	},
	async selectRow(title: string) {
		const { id, kind } = findItem(visibleListId, title);
		if (kind === "list") visibleListId = id;
		if (kind === "playable")
			await nativePlayer.emitEvent("remote-play-id", { id });
	},
	/** Presses Play while the native queue is empty. */
	requestResume: () => nativePlayer.emitEvent("android-playback-resume", {}),
	requestByVoice: (query: string) =>
		nativePlayer.emitEvent("remote-play-search", { query }),
};

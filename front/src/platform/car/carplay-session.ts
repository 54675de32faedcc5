import {
	type BrowseItem,
	type BrowseTree,
	FOUR_TAB_SECTIONS,
} from "@cratewell/state/car/browse-item";
import { createBrowseTreeAtom } from "@cratewell/state/car/browse-tree";
import { playBrowseItem } from "@cratewell/state/car/car-playback";
import type { Client } from "@cratewell/state/client";
import { unsubscribeOnAbort } from "@cratewell/state/store";
import {
	CarPlay,
	type ListTemplateConfig,
	NowPlayingTemplate,
	TabBarTemplate,
} from "react-native-carplay";
import { reportError } from "~/diagnostics/report-error";
import { createCarLabels } from "./car-labels";
import { CarPlayList } from "./carplay-list";
import { probeWhileOffline } from "./carplay-probe";

/** CarPlay throws above five stacked templates, and Now Playing needs the fifth. */
const MAX_LIST_DEPTH = 4;
/** SF Symbols. */
const TAB_ICONS = {
	recentlyPlayed: "clock.fill",
	playlists: "music.note.list",
	library: "square.stack.fill",
	favorites: "heart.fill",
};

/** The templates of one connection to a car. */
export class CarPlaySession {
	private readonly client: Client;
	private readonly labels = createCarLabels();
	private readonly controller = new AbortController();
	/** Created first: the library crashes if the system opens Now Playing before it exists. */
	private readonly nowPlayingTemplate = new NowPlayingTemplate({});
	/** Templates are reused, since the library never frees one. */
	private readonly listsByKey = new Map<string, CarPlayList>();
	private tree: BrowseTree = {};

	constructor(client: Client) {
		this.client = client;
	}

	/** Always four tabs: the library does not expose the car's limit, and CarPlay throws above it. */
	async showTabs(): Promise<void> {
		const templates = FOUR_TAB_SECTIONS.map((id) => {
			const title = this.labels.sections[id];
			return this.findOrCreateList(id, 1, {
				title,
				tabTitle: title,
				tabSystemImageName: TAB_ICONS[id],
			}).template;
		});
		CarPlay.setRootTemplate(
			new TabBarTemplate({ templates, onTemplateSelect() {} }),
			false,
		);
		this.startUpdates(await templates[0]?.getMaximumListItemCount());
	}

	stopUpdates(): void {
		this.controller.abort();
	}

	private startUpdates(carItemLimit: number | undefined): void {
		const { device, session } = this.client;
		const { signal } = this.controller;
		const treeAtom = createBrowseTreeAtom(
			session.accountAtom,
			this.labels,
			carItemLimit,
		);
		const updateLists = () => {
			this.tree = device.store.get(treeAtom) ?? {};
			for (const list of this.listsByKey.values())
				list.updateItems(this.tree);
		};
		unsubscribeOnAbort(signal, device.store.sub(treeAtom, updateLists));
		unsubscribeOnAbort(
			signal,
			device.store.sub(session.accountAtom, () =>
				CarPlay.popToRootTemplate(false),
			),
		);
		updateLists();
		probeWhileOffline(device, signal).catch(reportError);
	}

	private findOrCreateList(
		listId: string,
		depth: number,
		config: ListTemplateConfig,
	): CarPlayList {
		// A template's title cannot change.
		const key = `${listId}/${config.title}`;
		const list =
			this.listsByKey.get(key) ??
			new CarPlayList(listId, config, (item, parent) =>
				this.selectItem(item, parent, depth).catch(reportError),
			);
		this.listsByKey.set(key, list);
		return list;
	}

	private async selectItem(
		item: BrowseItem,
		parent: CarPlayList,
		parentDepth: number,
	): Promise<void> {
		if (item.kind === "list") this.openList(item, parent, parentDepth);
		else if (item.kind === "playable") await this.playItem(item);
	}

	/** At the depth limit, the list replaces its parent's rows. */
	private openList(
		{ id, title }: BrowseItem,
		parent: CarPlayList,
		parentDepth: number,
	): void {
		const canPush = parentDepth < MAX_LIST_DEPTH;
		const list = canPush
			? this.findOrCreateList(id, parentDepth + 1, { title })
			: parent;
		list.listId = id;
		list.updateItems(this.tree);
		if (canPush) CarPlay.pushTemplate(list.template);
	}

	private async playItem({ id }: BrowseItem): Promise<void> {
		const { device, session } = this.client;
		const account = device.store.get(session.accountAtom);
		if (!account) return;
		await playBrowseItem(account, id);
		CarPlay.pushTemplate(this.nowPlayingTemplate);
	}
}

import { DeviceEventEmitter } from "react-native";

const MAX_TAB_COUNT = 4;
const MAX_TEMPLATE_DEPTH = 5;

interface Template {
	id: string;
	type: "list" | "tabbar" | "nowplaying";
	tabTitle?: string;
	templates?: { id: string }[];
	sections?: { items: { text: string }[] }[];
}

function createInitialState() {
	return {
		maxItemCount: 500,
		templatesById: new Map<string, Template>(),
		stack: [] as Template[],
		tabIndex: 0,
		finishSelection: () => {},
		finishDelay: () => {},
	};
}

let state = createInitialState();

function getTemplate(id: string): Template {
	const template = state.templatesById.get(id);
	if (!template) throw new Error(`template_not_found: ${id}`);
	return template;
}

function listTabs(): Template[] {
	return (state.stack[0]?.templates ?? []).map(({ id }) => getTemplate(id));
}

function getVisibleTemplate(): Template | undefined {
	return state.stack.length > 1
		? state.stack.at(-1)
		: listTabs()[state.tabIndex];
}

/** Stands in for the native module, and throws where CarPlay throws or drops rows. */
export const carPlayModule = {
	addListener() {},
	removeListeners() {},
	checkForConnection() {},
	waitForDelay: () =>
		new Promise<void>((resolve) => {
			state.finishDelay = resolve;
		}),
	createTemplate(id: string, config: Template) {
		if (config.templates?.length > MAX_TAB_COUNT)
			throw new Error(`A tab bar holds at most ${MAX_TAB_COUNT} tabs`);
		state.templatesById.set(id, { ...config, id });
		carPlayModule.updateListTemplateSections(id, config.sections ?? []);
	},
	updateListTemplateSections(id: string, sections: Template["sections"]) {
		if (sections.flatMap(({ items }) => items).length > state.maxItemCount)
			throw new Error(`A list holds at most ${state.maxItemCount} items`);
		getTemplate(id).sections = sections;
	},
	async getMaximumListItemCount(id: string) {
		getTemplate(id);
		return state.maxItemCount;
	},
	setRootTemplate(id: string) {
		state.stack = [getTemplate(id)];
	},
	pushTemplate(id: string) {
		if (state.stack.length === MAX_TEMPLATE_DEPTH)
			throw new Error("The template hierarchy exceeds its depth limit");
		if (state.stack.includes(getTemplate(id)))
			throw new Error(`Template ${id} is already in the hierarchy`);
		state.stack.push(getTemplate(id));
	},
	popToRootTemplate: () => void state.stack.splice(1),
	reactToSelectedResult: () => state.finishSelection(),
};

export const carPlay = {
	connect(maxItemCount = 500) {
		state = { ...createInitialState(), maxItemCount };
		// The library logs each connection.
		jest.spyOn(console, "log").mockImplementationOnce(() => {});
		DeviceEventEmitter.emit("didConnect", {});
	},
	disconnect: () => DeviceEventEmitter.emit("didDisconnect"),
	fireNativeTimer: () => state.finishDelay(),
	listTabTitles: () => listTabs().map(({ tabTitle }) => tabTitle),
	listRowTitles: () =>
		(getVisibleTemplate()?.sections ?? [])
			.flatMap(({ items }) => items)
			.map(({ text }) => text),
	isNowPlayingVisible: () => getVisibleTemplate()?.type === "nowplaying",
	selectTab(title: string) {
		carPlayModule.popToRootTemplate();
		state.tabIndex = carPlay.listTabTitles().indexOf(title);
	},
	/** Resolves when the app stops the row's spinner. */
	selectRow(title: string) {
		return new Promise<void>((resolve) => {
			state.finishSelection = resolve;
			DeviceEventEmitter.emit("didSelectListItem", {
				templateId: getVisibleTemplate().id,
				index: carPlay.listRowTitles().indexOf(title),
			});
		});
	},
};

import type { BrowseItem, BrowseTree } from "@cratewell/state/car/browse-item";
import { dequal } from "dequal/lite";
import { ListTemplate, type ListTemplateConfig } from "react-native-carplay";

/** A CarPlay list template that shows one list of the browse tree. */
export class CarPlayList {
	readonly template: ListTemplate;
	listId: string;
	private items: BrowseItem[] = [];

	constructor(
		listId: string,
		config: ListTemplateConfig,
		onSelect: (item: BrowseItem, list: CarPlayList) => Promise<void>,
	) {
		this.listId = listId;
		this.template = new ListTemplate({
			...config,
			// Hides the library's untranslated button, which leaves the system's own.
			backButtonHidden: true,
			onItemSelect: async ({ index }) => {
				const item = this.items[index];
				if (item) await onSelect(item, this);
			},
		});
	}

	updateItems(tree: BrowseTree): void {
		const items = tree[this.listId] ?? [];
		// An update can move the list under the driver's finger.
		if (dequal(items, this.items)) return;
		this.items = items;
		const rows = items.map(({ kind, title, subtitle }) => ({
			text: title,
			detailText: subtitle || undefined,
			showsDisclosureIndicator: kind === "list",
		}));
		this.template.updateSections([{ items: rows }]);
	}
}

import { t } from "i18next";
import type { Action } from "./action";

/** The menu's equivalents of dragging the row at `index` of a reorderable list. */
export function createMoveActions(
	index: number,
	itemCount: number,
	moveTo: (toIndex: number) => unknown,
): Action[] {
	const actions: (Action | false)[] = [
		index > 0 && {
			label: t("player.reorder.moveUp"),
			icon: "moveUp",
			run: () => moveTo(index - 1),
		},
		index < itemCount - 1 && {
			label: t("player.reorder.moveDown"),
			icon: "moveDown",
			run: () => moveTo(index + 1),
		},
	];
	return actions.filter((action) => action !== false);
}

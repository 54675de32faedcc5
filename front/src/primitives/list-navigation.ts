// Keyboard navigation for lists in browsers. A `rowContainer` has one child for each rendered row.
import type { KeyboardEvent } from "react";

type ListKeyEvent = KeyboardEvent<HTMLElement>;

const CONTROL_SELECTOR = "a, button, [tabindex='0']";
const ROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function listControlsByRow(rowElements: Iterable<Element>): HTMLElement[][] {
	return [...rowElements]
		.map((row) => [...row.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)])
		.filter((controls) => controls.length > 0);
}

/** Returns the control in the same column as `control`, `step` rows away. */
function findAdjacentControl(
	rows: HTMLElement[][],
	control: HTMLElement,
	step: number,
): HTMLElement | undefined {
	const row = rows.find((controls) => controls.includes(control));
	if (!row) return undefined;
	const adjacentRow = rows[rows.indexOf(row) + step];
	return adjacentRow?.[row.indexOf(control)] ?? adjacentRow?.[0];
}

/** The arrow keys move between rows, and Tab leaves the list, which may have thousands of them. */
function moveFocus(event: ListKeyEvent, rows: HTMLElement[][]): void {
	const { key, shiftKey } = event;
	const target = event.target as HTMLElement;

	const edgeIndex = shiftKey ? 0 : -1;
	// The browser then moves on from the list's outermost control.
	if (key === "Tab" && rows.some((row) => row.at(edgeIndex) === target))
		rows.flat().at(edgeIndex)?.focus({ preventScroll: true });

	const step = ROW_STEPS[key];
	if (!step || shiftKey) return;
	const nextControl = findAdjacentControl(rows, target, step);
	if (!nextControl) return;
	event.preventDefault();
	nextControl.focus({ preventScroll: true });
	nextControl.scrollIntoView({ block: "nearest" });
}

/** For the row container of a VirtualList. */
export function handleListKey(event: ListKeyEvent): void {
	const rowContainer = event.currentTarget;
	moveFocus(event, listControlsByRow(rowContainer.children));
	// The browser's own event waits for a frame, by when key repeats can have passed the last rendered row.
	if (event.defaultPrevented)
		rowContainer.parentElement?.dispatchEvent(new Event("scroll"));
}

/** Keeps the focus in view while a drag handle moves or removes its row. */
function prepareHandleCommand(
	event: ListKeyEvent,
	rows: HTMLElement[][],
): void {
	const findHandle = (step: number) =>
		findAdjacentControl(rows, event.target as HTMLElement, step);
	if (["Delete", "Backspace"].includes(event.key))
		(findHandle(1) ?? findHandle(-1))?.focus();

	const step = ROW_STEPS[event.key];
	if (!step) return;
	const destination = findHandle(step);
	if (destination) destination.scrollIntoView({ block: "nearest" });
	else {
		// Key repeats can outrun rendering, and a row moved past the rendered range would unmount.
		event.preventDefault();
		event.stopPropagation();
	}
}

/** For the capture phase on a ReorderableList's scroller. Each row is a group that ends with its drag handle. */
export function handleReorderableListKey(event: ListKeyEvent): void {
	const rows = listControlsByRow(
		event.currentTarget.querySelectorAll("[role=group]"),
	);
	const isOnHandle = rows.some((row) => row.at(-1) === event.target);
	if (isOnHandle && event.key !== "Tab") prepareHandleCommand(event, rows);
	else moveFocus(event, rows);
}

export function focusFirstVisibleRow(rowContainer: HTMLElement): void {
	const scrollerTop =
		rowContainer.parentElement?.getBoundingClientRect().top ?? 0;
	listControlsByRow(rowContainer.children)
		.flat()
		.find(
			(control) =>
				Math.ceil(control.getBoundingClientRect().top) >=
				Math.floor(scrollerTop),
		)
		?.focus({ preventScroll: true });
}

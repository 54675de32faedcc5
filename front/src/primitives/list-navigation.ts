// Keyboard navigation for the browser's VirtualList. `rowContainer` has one child for each rendered row.
import type { KeyboardEvent } from "react";

const CONTROL_SELECTOR = "a, button, [tabindex='0']";
const ROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function listControlsByRow(rowContainer: HTMLElement): HTMLElement[][] {
	return [...rowContainer.children]
		.map((row) => [...row.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)])
		.filter((controls) => controls.length > 0);
}

/** The arrow keys move between rows, and Tab leaves the list, which may have thousands of them. */
export function handleListKey(event: KeyboardEvent<HTMLElement>): void {
	const { key, shiftKey, currentTarget: rowContainer } = event;
	const target = event.target as HTMLElement;
	const rows = listControlsByRow(rowContainer);
	const row = rows.find((controls) => controls.includes(target));
	if (!row) return;

	const edgeIndex = shiftKey ? 0 : -1;
	// The browser then moves on from the list's outermost control.
	if (key === "Tab" && target === row.at(edgeIndex))
		rows.flat().at(edgeIndex)?.focus({ preventScroll: true });

	const step = ROW_STEPS[key];
	if (!step || shiftKey) return;
	const nextRow = rows[rows.indexOf(row) + step];
	const nextControl = nextRow?.[row.indexOf(target)] ?? nextRow?.[0];
	if (!nextControl) return;
	event.preventDefault();
	nextControl.focus({ preventScroll: true });
	nextControl.scrollIntoView({ block: "nearest" });
	// The browser's own event waits for a frame, by when key repeats can have passed the last rendered row.
	rowContainer.parentElement?.dispatchEvent(new Event("scroll"));
}

export function focusFirstVisibleRow(rowContainer: HTMLElement): void {
	const scrollerTop =
		rowContainer.parentElement?.getBoundingClientRect().top ?? 0;
	listControlsByRow(rowContainer)
		.flat()
		.find(
			(control) =>
				Math.ceil(control.getBoundingClientRect().top) >=
				Math.floor(scrollerTop),
		)
		?.focus({ preventScroll: true });
}

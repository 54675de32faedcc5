import type { Unsubscribe } from "@cratewell/state/platform";
import { prepareHashing } from "../hashing/hash-blob";
import type { DropListener } from "./file-picker-contract";
import { readDrop } from "./read-drop";

type FileDragEvent = DragEvent & { dataTransfer: DataTransfer };

function isFileDrag(event: Event): event is FileDragEvent {
	return (
		event instanceof DragEvent &&
		Boolean(event.dataTransfer?.types.includes("Files"))
	);
}

/**
 * Makes the whole window accept files. The browser sends `drop` and `dragleave` to the element that
 * the drag last entered. If that has unmounted they never reach the window, so it gets the listeners.
 */
export function listenForDrops({
	onDragChange,
	onDrop,
}: DropListener): Unsubscribe {
	let dropTarget: EventTarget | null = null;

	function setDropTarget(target: EventTarget | null) {
		dropTarget?.removeEventListener("dragleave", handleDragLeave);
		dropTarget?.removeEventListener("drop", handleDrop);
		dropTarget = target;
		target?.addEventListener("dragleave", handleDragLeave);
		target?.addEventListener("drop", handleDrop);
		onDragChange(target !== null);
	}

	function acceptDrag(event: Event) {
		if (!isFileDrag(event)) return;
		event.preventDefault();
		event.dataTransfer.dropEffect = "copy";
		if (!dropTarget) prepareHashing();
		setDropTarget(event.target);
	}

	/** A move to another element enters it first, so only the end of the drag leaves `dropTarget`. */
	function handleDragLeave(event: Event) {
		if (event.target === dropTarget) setDropTarget(null);
	}

	function handleDrop(event: Event) {
		if (!isFileDrag(event)) return;
		event.preventDefault();
		setDropTarget(null);
		onDrop(readDrop(event.dataTransfer));
	}

	addEventListener("dragenter", acceptDrag);
	addEventListener("dragover", acceptDrag);
	return () => {
		removeEventListener("dragenter", acceptDrag);
		removeEventListener("dragover", acceptDrag);
		setDropTarget(null);
	};
}

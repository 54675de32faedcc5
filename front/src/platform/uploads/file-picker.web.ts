import type { Unsubscribe } from "@cratewell/state/platform";
import { splitIntoBatches } from "@cratewell/state/sync/split-into-batches";
import type { PickedFile } from "@cratewell/state/uploads/upload-platform";
import { prepareHashing } from "../hashing/hash-blob";
import { createPickedFile } from "./browser-files";
import type { DropListener, FilePicker } from "./file-picker-contract";
import { readDrop } from "./read-drop";

/** Reading a picked file's size blocks on the disk, so the UI thread gets a turn after this many. */
const FILES_PER_TURN = 50;

function showFileInput(isDirectory: boolean): Promise<File[]> {
	const input = document.createElement("input");
	input.type = "file";
	input.multiple = true;
	input.webkitdirectory = isDirectory;
	input.hidden = true;
	// Safari sends no change event to a detached input.
	document.body.append(input);
	return new Promise((resolve) => {
		function finishPicking() {
			resolve(Array.from(input.files ?? []));
			input.remove();
		}
		input.addEventListener("change", finishPicking);
		input.addEventListener("cancel", finishPicking);
		input.click();
	});
}

async function pickWithInput(isDirectory: boolean): Promise<PickedFile[]> {
	prepareHashing();
	const files = await showFileInput(isDirectory);
	const pickedFiles: PickedFile[] = [];
	for (const batch of splitIntoBatches(files, FILES_PER_TURN)) {
		if (pickedFiles.length > 0)
			await new Promise((resolve) => setTimeout(resolve));
		for (const file of batch)
			pickedFiles.push(
				createPickedFile(file.webkitRelativePath || file.name, file),
			);
	}
	return pickedFiles;
}

function listenForDrops({ onDragChange, onDrop }: DropListener): Unsubscribe {
	const controller = new AbortController();
	// Each element that the pointer crosses sends its own enter and leave.
	let depth = 0;
	function setDepth(nextDepth: number) {
		depth = Math.max(nextDepth, 0);
		onDragChange(depth > 0);
	}
	function onFileDrag(
		type: "dragenter" | "dragleave" | "dragover" | "drop",
		listener: (dataTransfer: DataTransfer) => void,
	) {
		function handleEvent(event: DragEvent) {
			if (!event.dataTransfer?.types.includes("Files")) return;
			event.preventDefault();
			listener(event.dataTransfer);
		}
		addEventListener(type, handleEvent, { signal: controller.signal });
	}
	onFileDrag("dragenter", () => {
		prepareHashing();
		setDepth(depth + 1);
	});
	onFileDrag("dragleave", () => setDepth(depth - 1));
	onFileDrag("dragover", (dataTransfer) => {
		dataTransfer.dropEffect = "copy";
	});
	onFileDrag("drop", (dataTransfer) => {
		setDepth(0);
		onDrop(readDrop(dataTransfer));
	});
	return () => controller.abort();
}

export const filePicker: FilePicker = {
	pickFiles: () => pickWithInput(false),
	pickDirectory: () => pickWithInput(true),
	listenForDrops,
	confirmBeforeClosing() {
		const requestConfirmation = (event: Event) => event.preventDefault();
		addEventListener("beforeunload", requestConfirmation);
		return () => removeEventListener("beforeunload", requestConfirmation);
	},
};

import { splitIntoBatches } from "@cratewell/state/sync/split-into-batches";
import type { PickedFile } from "@cratewell/state/uploads/upload-platform";
import { prepareHashing } from "../hashing/hash-blob";
import { createPickedFile } from "./browser-files";
import type { FilePicker } from "./file-picker-contract";
import { listenForDrops } from "./listen-for-drops";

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

import type { PickedFile } from "@cratewell/state/uploads/upload-platform";
import { prepareHashing } from "../hashing/hash-blob";
import { createPickedFiles } from "./browser-files";
import type { FilePicker } from "./file-picker-contract";
import { listenForDrops } from "./listen-for-drops";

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
	return createPickedFiles(await showFileInput(isDirectory));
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

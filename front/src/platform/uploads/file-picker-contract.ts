import type { Unsubscribe } from "@cratewell/state/platform";
import type { PickedFile } from "@cratewell/state/uploads/upload-platform";

export interface DropListener {
	onDragChange(isDragging: boolean): void;
	/** Reading a large directory takes a while, so the files come as a promise. */
	onDrop(files: Promise<PickedFile[]>): void;
}

/** The ways in which a user hands files over. A picker resolves to no files if the user cancels. */
export interface FilePicker {
	pickFiles(): Promise<PickedFile[]>;
	pickDirectory?(): Promise<PickedFile[]>;
	listenForDrops?(listener: DropListener): Unsubscribe;
	/** Asks before the page closes, since it would lose its access to the picked files. */
	confirmBeforeClosing?(): Unsubscribe;
}

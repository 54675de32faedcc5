import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import {
	createLocalOnlyDirectory,
	deleteIfPresent,
} from "../phone-file-system";

const COPIES_DIRECTORY = "uploads";

/** Android's content URIs by `localUri`. The right to read them ends with the process. */
const contentUris = new Map<string, string>();

function isCopy(localUri: string): boolean {
	return localUri.startsWith(`${COPIES_DIRECTORY}/`);
}

function getCopiesDirectory(userId: string): Directory {
	return new Directory(Paths.document, COPIES_DIRECTORY, userId);
}

/**
 * Android's picker hands over the user's own file, which is read in place. The iOS picker hands
 * over a temporary copy, which moves to where the system does not evict it.
 */
export async function retainFile(
	pickedUri: string,
	userId: string,
): Promise<string> {
	const fileId = randomUUID();
	if (Platform.OS === "android") {
		contentUris.set(fileId, pickedUri);
		return fileId;
	}
	const directory = getCopiesDirectory(userId);
	await createLocalOnlyDirectory(directory);
	await new File(pickedUri).move(new File(directory, fileId));
	// Relative, because the app's container moves on an update.
	return `${COPIES_DIRECTORY}/${userId}/${fileId}`;
}

export function getFile(localUri: string): File {
	const contentUri = contentUris.get(localUri);
	return contentUri
		? new File(contentUri)
		: new File(Paths.document, localUri);
}

export function hasFile(localUri: string): boolean {
	return isCopy(localUri)
		? getFile(localUri).exists
		: contentUris.has(localUri);
}

export function releaseFile(localUri: string): void {
	if (isCopy(localUri)) deleteIfPresent(getFile(localUri));
	else contentUris.delete(localUri);
}

export async function eraseAccountFiles(userId: string): Promise<void> {
	deleteIfPresent(getCopiesDirectory(userId));
}

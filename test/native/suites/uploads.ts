import { screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { Directory, Paths } from "expo-file-system";
import { router } from "expo-router";
import { Platform } from "react-native";
import { hashFile } from "~/platform/hashing/hash-file";
import { filePicker } from "~/platform/uploads/file-picker";
import { releaseFile } from "~/platform/uploads/phone-files";
import { documentPicker } from "../fakes/document-picker";
import { transfers } from "../fakes/file-transfers";
import { phone } from "../support/phone";

const FILE_NAME = "01. Répétition no. 2 (v1.5).mp3";
const isIos = Platform.OS === "ios";

async function launchAndPickFile({ isOffline = false } = {}) {
	const app = await phone.launchSignedIn();
	const { uploads, userId } = app.account;
	await uploads.acceptOwnership();
	const [pickedFile] = documentPicker.selectFiles([{ name: FILE_NAME }]);
	await phone.setAirplaneMode(isOffline);
	await uploads.addFiles(await filePicker.pickFiles());
	const copiesDirectory = new Directory(Paths.document, "uploads", userId);
	return { app, pickedFile, copiesDirectory };
}

function waitForJobState({ store, account }, state: string) {
	return waitFor(() =>
		expect(store.get(account.uploads.queueAtom)?.jobs).toMatchObject([
			{ state },
		]),
	);
}

it("shows a picked file as added on the Upload screen", async () => {
	const { app } = await launchAndPickFile();
	await app.renderScreens();
	await screen.findByRole("link", { name: "Upload" });
	router.navigate("/upload");
	expect(await screen.findByText("1 song added")).toBeOnTheScreen();
});

it("sends only the bytes that the server lacks", async () => {
	const app = await phone.launchSignedIn();
	const { api, uploads } = app.account;
	await uploads.acceptOwnership();
	const [pickedFile] = documentPicker.selectFiles([{ name: FILE_NAME }]);
	const bytes = Buffer.from(pickedFile.bytesSync());
	const { uploadUrl } = await api.uploads.createUpload({
		fileName: FILE_NAME,
		sizeBytes: bytes.length,
		contentHash: await hashFile(pickedFile.uri),
	});
	await axios.put(uploadUrl, bytes.subarray(0, 1_000), {
		headers: {
			"Content-Range": `bytes 0-999/${bytes.length}`,
			"Content-Type": "application/octet-stream",
		},
	});
	await uploads.addFiles(await filePicker.pickFiles());
	await waitForJobState(app, "done");
	const put = transfers.log.find(({ method }) => method === "PUT");
	expect(put.headers["Content-Range"]).toMatch(/^bytes 1000-/);
});

it("deletes the iOS picker's copy afterwards, but never Android's original", async () => {
	const { app, pickedFile, copiesDirectory } = await launchAndPickFile();
	await waitForJobState(app, "done");
	if (isIos) expect(copiesDirectory.list()).toEqual([]);
	expect(pickedFile.exists).toBe(!isIos);
});

it("after a restart, goes on by itself on iOS and asks for the file on Android", async () => {
	const { app } = await launchAndPickFile({ isOffline: true });
	await waitForJobState(app, "uploading");
	const [{ localUri }] = app.store.get(app.account.uploads.queueAtom).jobs;
	// Android's URIs are held in module state, which a real restart clears and this one does not.
	if (!isIos) releaseFile(localUri);
	const relaunched = await phone.launchApp();
	await phone.setAirplaneMode(false);
	await waitForJobState(relaunched, isIos ? "done" : "needsFile");
});

it("keeps no copy of a waiting file after sign-out", async () => {
	const { app, copiesDirectory } = await launchAndPickFile({
		isOffline: true,
	});
	await app.client.session.signOut();
	expect(copiesDirectory.exists).toBe(false);
});

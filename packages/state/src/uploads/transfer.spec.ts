import { useMemoryServer } from "@cratewell/test/memory-server/use-memory-server";
import { signUp } from "@cratewell/test/support/accounts";
import {
	createLibraryDevice,
	waitForAssertion,
} from "@cratewell/test/support/library-app";
import { launchUploads, stallPut } from "@cratewell/test/support/upload-app";
import { createNoiseFile } from "@cratewell/test/support/uploads";
import { describe, expect, it } from "vitest";

const server = useMemoryServer();
const CONNECTION_RESET = new Error("The connection was reset");

async function launchApp() {
	return launchUploads(createLibraryDevice(server.url, await signUp(server)));
}

describe("a transfer", () => {
	it("fails after one attempt and three retries", async () => {
		const app = await launchApp();
		app.files.handlePut = () => Promise.reject(CONNECTION_RESET);
		await app.addFiles({ "a.wav": createNoiseFile() });
		await app.waitForStates({ "a.wav": "failed" });
		expect(app.files.putOffsets).toEqual([0, 0, 0, 0]);
	});

	it("gets its retries back whenever the server's offset advances", async () => {
		const app = await launchApp();
		app.files.handlePut = (put) => put.forward(put.offset + 20_000);
		await app.addFiles({ "a.wav": createNoiseFile(100_000) });
		await app.waitForStates({ "a.wav": "done" });
		expect(app.files.putOffsets).toEqual([
			0, 20_000, 40_000, 60_000, 80_000,
		]);
	});

	it("spends no retries on being offline", async () => {
		const app = await launchApp();
		const { isOnlineAtom } = app.context.connectivity;
		app.store.sub(isOnlineAtom, () => {
			// Long enough for the transfer's own probe to fail too.
			if (!app.store.get(isOnlineAtom))
				setTimeout(server.resetSwitches, 200);
		});
		app.files.handlePut = async (put) => {
			if (app.files.putOffsets.length > 4) return put.forward();
			server.setSwitches({ networkFault: "dropRequest" });
			throw CONNECTION_RESET;
		};
		await app.addFiles({ "a.wav": createNoiseFile() });
		await app.waitForStates({ "a.wav": "done" });
	});

	it("counts as added when only the response was lost", async () => {
		const app = await launchApp();
		app.files.handlePut = async (put) => {
			await put.forward();
			throw CONNECTION_RESET;
		};
		await app.addFiles({ "a.wav": createNoiseFile() });
		await app.waitForStates({ "a.wav": "done" });
	});

	it("starts a new upload if the server has dropped the first", async () => {
		const app = await launchApp();
		app.files.handlePut = async (put) => {
			const [uploadId] = /[\da-f-]{36}/.exec(put.url);
			if (app.files.putOffsets.length === 1)
				await app.context.api.uploads.deleteUpload(uploadId);
			return put.forward();
		};
		await app.addFiles({ "a.wav": createNoiseFile() });
		await app.waitForStates({ "a.wav": "done" });
	});

	it("does not take a captive portal's page for success", async () => {
		const app = await launchApp();
		app.files.handlePut = async (put) =>
			app.files.putOffsets.length === 1
				? { status: 200, body: "<html>Sign in</html>" }
				: put.forward();
		await app.addFiles({ "a.wav": createNoiseFile() });
		await app.waitForStates({ "a.wav": "done" });
	});

	it("does not retry a refusal", async () => {
		const app = await launchApp();
		const refusal = { code: "account_suspended", message: "Suspended" };
		app.files.handlePut = async () => ({
			status: 403,
			body: JSON.stringify(refusal),
		});
		await app.addFiles({ "a.wav": createNoiseFile() });
		await app.waitForStates({ "a.wav": "failed" });
		expect(app.files.putOffsets).toEqual([0]);
	});

	it("waits while three others are running", async () => {
		const app = await launchApp();
		app.files.handlePut = stallPut;
		await app.addFiles(
			Object.fromEntries(
				[..."abcd"].map((name) => [`${name}.wav`, createNoiseFile()]),
			),
		);
		await waitForAssertion(() =>
			expect(app.files.putOffsets).toHaveLength(3),
		);
		await app.waitForStates({ "c.wav": "uploading", "d.wav": "pending" });
	});
});

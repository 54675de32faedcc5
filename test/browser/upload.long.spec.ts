import { createHash, randomBytes } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { LIMITS } from "@cratewell/models/limits";
import type { Browser } from "@playwright/test";
import { execaNode } from "execa";
import { startTcpProxy } from "../faults/tcp-proxy";
import { signUp } from "../support/accounts";
import { getPeakMemoryMb } from "../support/process-memory";
import { createServerEnvironment } from "../support/server-environment";
import { startServerProcess } from "../support/server-process";
import {
	createNoiseFile,
	createWavHeader,
	uploadContent,
} from "../support/uploads";
import { expect, test } from "./support/fixtures";
import { expectAudible, playTrack } from "./support/player";
import { signInOnPage } from "./support/sign-in";
import {
	chooseFiles,
	dropFiles,
	getUploadRow,
	openUploadPage,
	writeMusicDirectory,
} from "./support/uploads";

const LONG_WAIT = { timeout: 800_000 };
const CHUNK_BYTES = 8_000_000;

function reportFigure(type: string, description: string) {
	test.info().annotations.push({ type, description });
	process.stdout.write(`${type}: ${description}\n`);
}

async function reportTabMemory(browser: Browser) {
	const session = await browser.newBrowserCDPSession();
	const { processInfo } = await session.send("SystemInfo.getProcessInfo");
	const peaksMb = await Promise.all(
		processInfo
			.filter(({ type }) => type === "renderer")
			.map(({ id }) => getPeakMemoryMb(id)),
	);
	reportFigure("Peak tab memory", `${Math.max(...peaksMb)} MB`);
}

function* generateNoise(sizeBytes: number) {
	const header = createWavHeader(sizeBytes);
	yield header;
	for (let offset = header.length; offset < sizeBytes; offset += CHUNK_BYTES)
		yield randomBytes(Math.min(CHUNK_BYTES, sizeBytes - offset));
}

async function hashStream(chunks) {
	const hash = createHash("sha256");
	for await (const chunk of chunks) hash.update(chunk);
	return hash.digest("hex");
}

test("a 2 GB upload that is cut three times ends byte-identical @desktop", async ({
	page,
	browser,
}) => {
	const path = test.info().outputPath("set.wav");
	await pipeline(
		generateNoise(LIMITS.audioFileBytes),
		createWriteStream(path),
	);
	const server = await createServerEnvironment();
	const proxy = await startTcpProxy(server.url, 80);
	const variables = { ...server.variables, PUBLIC_URL: proxy.url };
	const serverProcess = await startServerProcess(variables);
	try {
		const { api, user } = await signUp(server);
		await execaNode(
			"server/dist/operator.js",
			["grant", user.email, "plus", "--until", "2999-01-01T00:00:00Z"],
			{ env: variables },
		);
		await signInOnPage(page, { ...server, url: proxy.url }, user.email);
		const putOffsets: number[] = [];
		page.on("request", (request) => {
			const range = request.headers()["content-range"];
			if (range) putOffsets.push(Number(/\d+/.exec(range)));
		});
		await openUploadPage(page);
		await chooseFiles(page, path);

		const progressBar = page.getByRole("progressbar", {
			name: "Upload progress",
		});
		for (const percent of [15, 35, 55]) {
			await expect
				.poll(
					async () =>
						Number(await progressBar.getAttribute("aria-valuenow")),
					{ ...LONG_WAIT, intervals: [50] },
				)
				.toBeGreaterThan(percent);
			await proxy.close();
			await expect(
				page.getByRole("heading", { name: "Waiting for a connection" }),
			).toBeVisible();
			await proxy.open();
		}
		await expect(getUploadRow(page, "set.wav")).toContainText(
			"Added",
			LONG_WAIT,
		);
		await reportTabMemory(browser);
		reportFigure(
			"Peak server memory",
			`${await getPeakMemoryMb(serverProcess.pid)} MB`,
		);

		expect(new Set(putOffsets).size).toBeGreaterThanOrEqual(4);
		const { tracks } = await api.library.getChanges({});
		const { url } = await api.playback.getStreamLink(
			tracks[0].id,
			"original",
		);
		expect(await hashStream((await fetch(url)).body)).toBe(
			await hashStream(createReadStream(path)),
		);
	} finally {
		await serverProcess.stop("SIGKILL");
		await Promise.all([proxy.close(), server.dispose(), rm(path)]);
	}
});

test("a drop of 5,000 files uploads while music plays @desktop", async ({
	signedInPage: page,
	account,
	browser,
}) => {
	const paths = Array.from(
		{ length: 5_000 },
		(_, index) => `Album ${Math.floor(index / 10)}/${index % 10}.wav`,
	);
	const directory = await writeMusicDirectory(
		Object.fromEntries(
			paths.map((path) => [path, createNoiseFile(20_000)]),
		),
	);
	// Fifteen minutes, so the track outlasts the batch.
	await uploadContent(account, createNoiseFile(160_000_000));
	await playTrack(page, "noise");
	const observations = await page.evaluateHandle(() => {
		const result = { taskDurationsMs: [0], interruptionCount: 0 };
		new PerformanceObserver((list) =>
			result.taskDurationsMs.push(
				...list.getEntries().map(({ duration }) => duration),
			),
		).observe({ type: "longtask" });
		for (const type of ["waiting", "pause"])
			document.addEventListener(
				type,
				() => result.interruptionCount++,
				true,
			);
		return result;
	});
	const startMs = Date.now();
	await dropFiles(page, [directory]);

	await expect(page.getByText("Clear list")).toBeVisible(LONG_WAIT);
	await expect(page.getByRole("main")).toContainText("5,000 songs added");
	reportFigure("Batch time", `${Date.now() - startMs} ms`);
	await reportTabMemory(browser);
	const { taskDurationsMs, interruptionCount } =
		await observations.jsonValue();
	reportFigure(
		"Longest main-thread task",
		`${Math.max(...taskDurationsMs)} ms`,
	);
	reportFigure(
		"Main-thread tasks over 200 ms",
		String(taskDurationsMs.filter((durationMs) => durationMs > 200).length),
	);
	await expectAudible(page, "noise");
	expect(interruptionCount).toBe(0);
	await rm(directory, { recursive: true });
});

import { describe, expect, it } from "vitest";
import { readMp3Layout } from "./mp3-layout";

/** Reads a file that has no ID3 tag and no Xing header. */
const reader = { readBlock: async () => new Uint8Array(4_096) };

async function findSeekPoint(timeSeconds: number, seekTable?: number[]) {
	const layout = await readMp3Layout(reader, 600, seekTable);
	return layout.findSeekPoint(reader, timeSeconds);
}

it("starts a seek at the seek table's last entry before the target", async () => {
	expect(await findSeekPoint(12, [100, 200, 300])).toEqual({
		offset: 200,
		timeSeconds: 10,
	});
});

describe("an MP3 with no seek table", () => {
	it("is read from its first frame for a seek near the start", async () => {
		expect((await findSeekPoint(29)).offset).toBe(0);
	});

	it("rejects a far seek, which leaves it to the browser's own player", async () => {
		await expect(findSeekPoint(31)).rejects.toThrow("seek table ends");
	});
});

import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import type { ServerHandle } from "../support/accounts";
import { createStamp } from "../support/library";
import { signUpWithTrack, uploadNoise } from "./helpers";

const earlier = createStamp(1);
const later = createStamp(2);

export function describeTrackEdits(server: ServerHandle): void {
	describe("track edits", () => {
		it("lets the last write win for each field", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			await library.editTrack(trackId, {
				editedAt: later,
				title: "Desk",
			});
			const track = await library.editTrack(trackId, {
				editedAt: earlier,
				title: "Subway",
				isFavorite: true,
			});
			expect(track).toMatchObject({ title: "Desk", isFavorite: true });
		});

		it.each([
			["A", "B"],
			["B", "A"],
		])("breaks a tie between %s and %s by value", async (...values) => {
			const { library, trackId } = await signUpWithTrack(server);
			for (const value of values)
				await library.editTrack(trackId, {
					editedAt: later,
					title: value,
					lyrics: value,
				});
			expect(await library.getTrack(trackId)).toMatchObject({
				title: "B",
				lyrics: "B",
			});
		});

		it("clamps a stamp from the future", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			await library.editTrack(trackId, {
				editedAt: "2999-01-01T00:00:00Z",
				title: "Future",
			});
			const track = await library.editTrack(trackId, {
				editedAt: new Date().toISOString(),
				title: "Present",
			});
			expect(track.title).toBe("Present");
		});

		it("keeps a later edit when an edit from the future is retried", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			const futureEdit = {
				editedAt: "2999-01-01T00:00:00Z",
				title: "Future",
			};
			await library.editTrack(trackId, futureEdit);
			await library.editTrack(trackId, {
				editedAt: new Date().toISOString(),
				title: "Present",
			});
			const track = await library.editTrack(trackId, futureEdit);
			expect(track.title).toBe("Present");
		});

		it("changes nothing when an edit is repeated", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			const edit = {
				editedAt: later,
				year: 1977,
				lyrics: "[00:01.00]One",
				chapters: [{ title: "Intro", startMs: 0 }],
			};
			const track = await library.editTrack(trackId, edit);
			const { cursor } = await library.getChanges({});
			expect(await library.editTrack(trackId, edit)).toEqual(track);
			expect(
				(await library.getChanges({ since: cursor })).tracks,
			).toEqual([]);
		});

		it("splits LRC into text and timings", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			const track = await library.editTrack(trackId, {
				editedAt: later,
				lyrics: "[00:01.00]One\n[00:02.50]Two",
			});
			expect(track).toMatchObject({
				lyrics: "One\nTwo",
				lyricTimings: [1_000, 2_500],
				hasLyrics: true,
				detailVersion: 1,
			});
		});

		it("removes lyrics that are set to blank text", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			await library.editTrack(trackId, {
				editedAt: earlier,
				lyrics: "[00:01.00]One",
			});
			const track = await library.editTrack(trackId, {
				editedAt: later,
				lyrics: " ",
			});
			expect(track).toMatchObject({
				lyrics: null,
				lyricTimings: null,
				hasLyrics: false,
			});
		});

		it("keeps quotes, backslashes and markup as text in sync", async () => {
			const { library, trackId } = await signUpWithTrack(server);
			const text = `"},'); \\ <b>\t%s $1 {a,b} 夜 🎸`;
			const fields = {
				title: text,
				artist: text,
				albumArtist: text,
				album: text,
			};
			await library.editTrack(trackId, { editedAt: later, ...fields });
			expect((await library.getChanges({})).tracks).toMatchObject([
				fields,
			]);
		});

		it("resolves a batch edit for each track, and ignores unknown ids", async () => {
			const account = await signUpWithTrack(server);
			const { library, trackId } = account;
			const otherId = await uploadNoise(account);
			await library.editTrack(trackId, {
				editedAt: later,
				album: "Kept",
			});
			await library.editTracks({
				trackIds: [trackId, otherId, randomUUID()],
				edit: { editedAt: earlier, artist: "AC/DC", album: "Live" },
			});
			expect((await library.getTrack(trackId)).albumKey).toBe(
				"ac/dc\tkept",
			);
			expect((await library.getTrack(otherId)).albumKey).toBe(
				"ac/dc\tlive",
			);
		});

		it.each([
			["title", "a\0b"],
			["year", 10_000],
			["editedAt", "yesterday"],
		])("names an invalid %s", async (field, value) => {
			const { http, trackId } = await signUpWithTrack(server);
			const { body } = await http
				.patch(`/api/tracks/${trackId}`)
				.send({ editedAt: later, [field]: value })
				.expect(400);
			expect(body).toEqual({
				code: "invalid_request",
				message: expect.stringContaining(field),
			});
		});
	});
}

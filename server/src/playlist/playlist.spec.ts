import { randomUUID } from "node:crypto";
import { LIMITS } from "@cratewell/models/limits";
import { signUp } from "@cratewell/test/support/accounts";
import {
	createEntry,
	createPlaylist,
	createStamp,
} from "@cratewell/test/support/library";
import { seedTracks } from "@cratewell/test/support/seed-tracks";
import { useTestServer } from "@cratewell/test/support/test-server";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const server = useTestServer();

describe("playlist entries", () => {
	it("are stored and not sent back with Prefer: return=minimal", async () => {
		const account = await signUp(server);
		const [trackId] = await seedTracks(server, account.user.id, 1);
		const { id } = await createPlaylist(account);
		await account.http
			.patch(`/api/playlists/${id}/entries`)
			.set("prefer", "return=minimal")
			.send({
				editedAt: createStamp(1),
				put: [createEntry(trackId, "a0")],
			})
			.expect(204);
		const { playlists } = await account.api.library.getChanges({});
		expect(playlists).toMatchObject([{ trackIds: [trackId] }]);
	});

	it("end up the same in any order of arrival, with repeats", async () => {
		const account = await signUp(server);
		const trackIds = await seedTracks(server, account.user.id, 2);
		const entryId = fc.constantFrom(
			randomUUID(),
			randomUUID(),
			randomUUID(),
		);
		const entry = fc.record({
			id: entryId,
			trackId: fc.constantFrom(...trackIds),
			position: fc.constantFrom("Zz", "a0", "a0V", "a1"),
		});
		const entriesEdit = fc.record({
			editedAt: fc.nat(2).map(createStamp),
			put: fc.array(entry, { maxLength: 3 }),
			remove: fc.array(entryId, { maxLength: 1 }),
		});
		async function applyEdits(edits) {
			let playlist = await createPlaylist(account);
			for (const edit of edits)
				playlist = await account.api.library.editPlaylistEntries(
					playlist.id,
					edit,
				);
			return playlist.entries;
		}
		await fc.assert(
			fc.asyncProperty(
				fc.array(entriesEdit, { minLength: 2, maxLength: 4 }),
				async (edits) => {
					expect(
						await applyEdits([...edits.toReversed(), edits[1]]),
					).toEqual(await applyEdits(edits));
				},
			),
			{ seed: 4, numRuns: 12 },
		);
	});

	it("are refused past the limit, and the edit stores nothing", async () => {
		const account = await signUp(server);
		const [trackId] = await seedTracks(server, account.user.id, 1);
		const { id } = await createPlaylist(account);
		await server.runQuery(
			`INSERT INTO playlist_entries (playlist_id, id, track_id, position, stamp)
			SELECT $1, gen_random_uuid(), $2, 'a0', 0 FROM generate_series(1, $3)`,
			[id, trackId, LIMITS.entriesPerList],
		);
		const entry = createEntry(trackId, "a1");
		await account.http
			.patch(`/api/playlists/${id}/entries`)
			.send({ editedAt: createStamp(1), put: [entry] })
			.expect(413, /limit_exceeded/);
		expect(
			await server.runQuery(
				"SELECT id FROM playlist_entries WHERE id = $1",
				[entry.id],
			),
		).toEqual([]);
	});
});

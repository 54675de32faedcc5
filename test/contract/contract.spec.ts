import { SandboxStore } from "@cratewell/dev-server/sandbox-store";
import { beforeEach, describe } from "vitest";
import { useMemoryServer } from "../memory-server/use-memory-server";
import { useTestServer } from "../support/test-server";
import { describeAccounts } from "./accounts";
import { describeArtwork } from "./artwork";
import { describeBilling } from "./billing";
import { describeDeletion } from "./deletion";
import { describeIsolation } from "./isolation";
import { describeMixes } from "./mixes";
import { describePlayback } from "./playback";
import { describePlaylists } from "./playlists";
import { describeSearchHistory } from "./search-history";
import { describeStreaming } from "./streaming";
import { describeSync } from "./sync";
import { describeTrackEdits } from "./track-edits";
import { describeUploads } from "./uploads";

function useRealServer(options) {
	const server = useTestServer(options);
	// The suite signs in more often than one client address may in an hour.
	beforeEach(async () => {
		await server.runQuery("DELETE FROM rate_limits");
	});
	return server;
}

describe.each([
	["the in-memory server", useMemoryServer],
	["the real server", useRealServer],
])("%s", (_name, useServer) => {
	const store = new SandboxStore();
	const server = useServer({ receiptVerifiers: [store] });
	describeAccounts(server);
	describeBilling(server, store);
	describeUploads(server);
	describeSync(server);
	describeTrackEdits(server);
	describeArtwork(server);
	describeDeletion(server);
	describePlaylists(server);
	describeMixes(server);
	describeSearchHistory(server);
	describeStreaming(server);
	describePlayback(server);
	describeIsolation(server);
});

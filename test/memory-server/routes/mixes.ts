import { randomUUID } from "node:crypto";
import { mixKindSchema } from "@cratewell/models/mix";
import {
	describeMixSource,
	generateMixTrackIds,
} from "@cratewell/models/mix-generation";
import type { FastifyInstance } from "fastify";
import type { MemoryState } from "../memory-state";

export function registerMixRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.get("/mixes", (request) => {
		const { account } = state.getSession(request);
		const tracks = [...account.tracks.values()].map(({ detail }) => detail);
		return mixKindSchema.options.map((kind) => {
			const source = describeMixSource(kind, tracks);
			const stored = account.mixes.get(kind);
			if (stored?.source === source) return stored.mix;
			const mix = {
				id: stored?.mix.id ?? randomUUID(),
				kind,
				trackIds: generateMixTrackIds(kind, tracks),
				generatedAt: new Date().toISOString(),
			};
			account.mixes.set(kind, { mix, source });
			return mix;
		});
	});
}

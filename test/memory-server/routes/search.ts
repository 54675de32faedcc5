import {
	addSearch,
	clearSearches,
	searchClearQuerySchema,
	searchEventSchema,
} from "@cratewell/models/search-history";
import type { FastifyInstance } from "fastify";
import { parseInput } from "../http";
import type { MemoryState } from "../memory-state";

export function registerSearchRoutes(
	api: FastifyInstance,
	state: MemoryState,
): void {
	api.get("/search-history", (request) => {
		const { account } = state.getSession(request);
		return account.searchHistory.events.map((event) => ({
			...event,
			userId: account.id,
		}));
	});

	api.post("/search-history", (request, reply) => {
		const { account } = state.getSession(request);
		account.searchHistory = addSearch(
			account.searchHistory,
			parseInput(searchEventSchema, request.body),
		);
		account.incrementRevision();
		return reply.status(204).send();
	});

	api.delete("/search-history", (request, reply) => {
		const { account } = state.getSession(request);
		const { before } = parseInput(searchClearQuerySchema, request.query);
		account.searchHistory = clearSearches(account.searchHistory, before);
		account.incrementRevision();
		return reply.status(204).send();
	});
}

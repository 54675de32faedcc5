import {
	type SearchClearQuery,
	type SearchEntry,
	type SearchEvent,
	searchClearQuerySchema,
	searchEntrySchema,
	searchEventSchema,
} from "@cratewell/models/search-history";
import { Body, Controller, Delete, Get, Post, Query } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint } from "../http/route.decorators";
import { SearchService } from "./search.service";

@Controller("search-history")
export class SearchController {
	constructor(private readonly searchService: SearchService) {}

	@Get()
	@Endpoint({
		summary: "List recent searches, newest first",
		status: 200,
		response: searchEntrySchema.array(),
	})
	listSearches(
		@CurrentSession() { userId }: Session,
	): Promise<SearchEntry[]> {
		return this.searchService.listSearches(userId);
	}

	@Post()
	@Endpoint({ summary: "Record a search", status: 204 })
	recordSearch(
		@CurrentSession() { userId }: Session,
		@Body({ schema: searchEventSchema }) event: SearchEvent,
	): Promise<void> {
		return this.searchService.recordSearch(userId, event);
	}

	@Delete()
	@Endpoint({ summary: "Clear the search history", status: 204 })
	clearHistory(
		@CurrentSession() { userId }: Session,
		@Query({ schema: searchClearQuerySchema }) { before }: SearchClearQuery,
	): Promise<void> {
		return this.searchService.clearHistory(userId, before);
	}
}

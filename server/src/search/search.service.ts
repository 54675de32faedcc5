import {
	addSearch,
	clearSearches,
	EMPTY_SEARCH_HISTORY,
	type SearchEntry,
	type SearchEvent,
	type SearchHistory,
} from "@cratewell/models/search-history";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database, type QueryExecutor } from "../database/database";
import { searchHistories } from "../database/schema/search-histories";
import { AccountLockService } from "../user/account-lock.service";

async function readHistory(
	executor: QueryExecutor,
	userId: string,
): Promise<SearchHistory> {
	const [row] = await executor
		.select()
		.from(searchHistories)
		.where(eq(searchHistories.userId, userId));
	return row?.history ?? EMPTY_SEARCH_HISTORY;
}

/** Stores the search history. Searching itself happens on the device. */
@Injectable()
export class SearchService {
	constructor(
		private readonly accountLockService: AccountLockService,
		private readonly database: Database,
	) {}

	async listSearches(userId: string): Promise<SearchEntry[]> {
		const { events } = await readHistory(this.database.orm, userId);
		return events.map((event) => ({ ...event, userId }));
	}

	recordSearch(userId: string, event: SearchEvent): Promise<void> {
		return this.updateHistory(userId, (history) =>
			addSearch(history, event),
		);
	}

	clearHistory(userId: string, before?: string): Promise<void> {
		return this.updateHistory(userId, (history) =>
			clearSearches(history, before),
		);
	}

	/** The new revision ends the long polls of other devices, which then fetch the history. */
	private updateHistory(
		userId: string,
		update: (history: SearchHistory) => SearchHistory,
	): Promise<void> {
		return this.accountLockService.writeRevision(
			userId,
			async ({ transaction }) => {
				const history = update(await readHistory(transaction, userId));
				await transaction
					.insert(searchHistories)
					.values({ userId, history })
					.onConflictDoUpdate({
						target: searchHistories.userId,
						set: { history },
					});
			},
		);
	}
}

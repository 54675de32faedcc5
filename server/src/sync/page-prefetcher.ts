import { LRUCache } from "lru-cache";

/** A full page takes up to about 5 MB. */
const MAX_PAGE_COUNT = 4;
const PAGE_TTL_MS = 10_000;

/** Builds a client's next page while the client receives and stores the current one. */
export class PagePrefetcher<Page extends object> {
	private readonly pages = new LRUCache<string, Promise<Page | undefined>>({
		max: MAX_PAGE_COUNT,
		ttl: PAGE_TTL_MS,
		ttlAutopurge: true,
	});

	/** Does nothing at capacity, so that a busy server builds no page twice. */
	prefetchPage(key: string, buildPage: () => Promise<Page>): void {
		if (this.pages.size === MAX_PAGE_COUNT) return;
		// The request for the page meets the same error, and reports it.
		this.pages.set(
			key,
			buildPage().catch(() => undefined),
		);
	}

	async takePage(key: string): Promise<Page | undefined> {
		const page = this.pages.get(key);
		this.pages.delete(key);
		return page;
	}
}

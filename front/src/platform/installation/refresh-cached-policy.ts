const PAGE_PATH = "/index.html";
const POLICY_HEADER = "content-security-policy";

/**
 * For browsers. Copies the server's Content-Security-Policy onto the precached page. It names the
 * media origins, which an operator can change without a new build.
 */
export async function refreshCachedPolicy(): Promise<void> {
	const { ok, headers } = await fetch(PAGE_PATH, {
		method: "HEAD",
		cache: "no-store",
	});
	const policy = headers.get(POLICY_HEADER);
	if (!ok || !policy) return;
	for (const cacheName of await caches.keys()) {
		const cache = await caches.open(cacheName);
		for (const request of await cache.keys(PAGE_PATH, {
			ignoreSearch: true,
			ignoreVary: true,
		})) {
			const page = await cache.match(request);
			if (!page || page.headers.get(POLICY_HEADER) === policy) continue;
			const updatedPage = new Response(page.body, page);
			updatedPage.headers.set(POLICY_HEADER, policy);
			await cache.put(request, updatedPage);
		}
	}
}

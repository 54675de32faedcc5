import { describe, expect, it } from "vitest";
import { type ServerHandle, signUp } from "../support/accounts";
import { createStamp } from "../support/library";

export function describeSearchHistory(server: ServerHandle): void {
	describe("search history", () => {
		it("lists each query once, newest first", async () => {
			const { api, user } = await signUp(server);
			for (const [index, query] of ["live", "demo", "Live"].entries())
				await api.library.recordSearch({
					query,
					at: createStamp(index),
				});
			expect(await api.library.getSearchHistory()).toEqual([
				{ userId: user.id, query: "Live", at: createStamp(2) },
				{ userId: user.id, query: "demo", at: createStamp(1) },
			]);
		});

		it("clears the searches up to a time, including those that arrive later", async () => {
			const { library } = (await signUp(server)).api;
			await library.recordSearch({ query: "older", at: createStamp(1) });
			await library.recordSearch({ query: "newer", at: createStamp(3) });
			await library.clearSearchHistory(createStamp(2));
			await library.recordSearch({
				query: "offline",
				at: createStamp(1),
			});
			expect(await library.getSearchHistory()).toMatchObject([
				{ query: "newer" },
			]);
		});
	});
}

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { useTestServer } from "@cratewell/test/support/test-server";
import request from "supertest";
import { afterAll, describe, expect, it } from "vitest";

const BUNDLE_PATH = `/_expo/index-${"a".repeat(32)}.js`;

const webDirectory = mkdtempSync(join(tmpdir(), "cratewell-web-"));
mkdirSync(join(webDirectory, "_expo"));
writeFileSync(join(webDirectory, "index.html"), "<title>Cratewell</title>");
writeFileSync(join(webDirectory, "sw.js"), "worker");
writeFileSync(join(webDirectory, BUNDLE_PATH), "plain");
writeFileSync(
	join(webDirectory, `${BUNDLE_PATH}.br`),
	brotliCompressSync("precompressed"),
);
afterAll(() => rmSync(webDirectory, { recursive: true }));

const server = useTestServer({ variables: { WEB_DIR: webDirectory } });

describe("OpenAPI", () => {
	it("serves the page without a session", async () => {
		await request(server.url)
			.get("/api/docs")
			.expect(200, /Cratewell API/);
	});

	it("describes request bodies from their schemas", async () => {
		const { body } = await request(server.url).get("/api/docs-json");
		expect(
			JSON.stringify(body.paths["/api/auth/verify"].post.requestBody),
		).toContain("deviceName");
	});
});

describe("web app", () => {
	it("serves the precompressed copy of a bundle", async () => {
		const response = await fetch(`${server.url}${BUNDLE_PATH}`, {
			headers: { "accept-encoding": "gzip, br" },
		});
		expect(await response.text()).toBe("precompressed");
	});

	it("lets browsers keep a hashed bundle", async () => {
		await request(server.url)
			.get(BUNDLE_PATH)
			.expect("cache-control", /immutable/);
	});

	it.each(["/", "/albums/one", "/sw.js"])(
		"has browsers revalidate %s",
		async (path) => {
			await request(server.url)
				.get(path)
				.expect(200)
				.expect("cache-control", "no-cache");
		},
	);

	it("answers 404 for a bundle of another version", async () => {
		await request(server.url).get("/_expo/index-old.js").expect(404);
	});

	it("allows no inline or foreign script", async () => {
		await request(server.url)
			.get("/")
			.expect(
				"content-security-policy",
				/script-src 'self' 'wasm-unsafe-eval';/,
			);
	});
});

describe("API responses", () => {
	it("compresses large JSON", async () => {
		await request(server.url)
			.get("/api/docs-json")
			.set("accept-encoding", "gzip, br")
			.expect("content-encoding", "br");
	});

	it("keeps JSON out of caches", async () => {
		await request(server.url)
			.get("/api/me")
			.expect("cache-control", "no-store");
	});

	it("reports a malformed path in the API's error format", async () => {
		await request(server.url)
			.get("/api/tracks/%E0")
			.expect(400, /invalid_request/);
	});
});

describe("a JSON body", () => {
	it.each(["text/plain", "application/x-www-form-urlencoded"])(
		"is read when it is labelled %s",
		async (contentType) => {
			await request(server.url)
				.post("/api/auth/signin")
				.type(contentType)
				.send('{"email":"label@example.com"}')
				.expect(202);
		},
	);
});

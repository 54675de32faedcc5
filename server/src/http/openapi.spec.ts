import { useTestServer } from "@cratewell/test/support/test-server";
import request from "supertest";
import { describe, expect, it } from "vitest";

const server = useTestServer();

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

import { describe, expect, it } from "vitest";
import { parseSettings } from "./settings";

const validEnvironment = {
	DATABASE_URL: "postgres://localhost/cratewell",
	SIGNING_SECRET: "s".repeat(32),
	SMTP_URL: "smtp://localhost:25",
	MAIL_FROM: "Cratewell <music@example.com>",
	PUBLIC_URL: "https://music.example.com/",
	STORAGE_DIR: "storage",
};

describe("parseSettings", () => {
	it("listens on loopback port 4000 by default", () => {
		expect(parseSettings({ ...validEnvironment, PORT: "" })).toMatchObject({
			HOST: "127.0.0.1",
			PORT: 4000,
		});
	});

	it("removes the trailing slash of PUBLIC_URL", () => {
		expect(parseSettings(validEnvironment).PUBLIC_URL).toBe(
			"https://music.example.com",
		);
	});

	it.each(Object.keys(validEnvironment))(
		"names %s when it is missing",
		(name) => {
			expect(() =>
				parseSettings({ ...validEnvironment, [name]: undefined }),
			).toThrow(name);
		},
	);

	it("reports each invalid setting on its own line", () => {
		expect(() =>
			parseSettings({
				...validEnvironment,
				SIGNING_SECRET: "short",
				PORT: "http",
			}),
		).toThrow(
			"SIGNING_SECRET must be at least 32 characters\nPORT must be a number from 0 to 65535",
		);
	});
});

import { expect, it } from "vitest";
import { describeCrash } from "./describe-crash";

it.each([
	[
		"V8",
		"TypeError: Failed\n    at Object.loadAlbum (https://music.example/app.js?token=secret:12:345)",
	],
	["Firefox and Safari", "loadAlbum@https://music.example/app.js:12:345"],
	[
		"Hermes",
		"TypeError: Failed\n    at loadAlbum (address at index.android.bundle:12:345)",
	],
])("keeps only the function and position of a %s frame", (_engine, stack) => {
	const error = Object.assign(new TypeError("Failed"), { stack });
	expect(describeCrash(error)).toEqual({
		errorName: "TypeError",
		frames: [{ functionName: "loadAlbum", line: 12, column: 345 }],
	});
});

it.each([
	["a message", new Error("Cannot read secret.flac with Bearer secret")],
	[
		"a message that resembles frames",
		new Error(
			"Failed\n    at secret (file:///secret.mp3:1:2)\nsecret@https://music.example/a:1:2",
		),
	],
	[
		"a name that is not an identifier",
		Object.assign(new Error(), { name: "secret.mp3" }),
	],
	["a thrown string", "secret"],
])("drops the user text in %s", (_description, error) => {
	expect(JSON.stringify(describeCrash(error))).not.toContain("secret");
});

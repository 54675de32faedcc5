import { createNoiseFile } from "../support/uploads";
import { expect, test } from "./support/fixtures";
import {
	chooseFiles,
	openUploadPage,
	writeMusicDirectory,
} from "./support/uploads";

test("every file is hashed while its worker collects garbage", async ({
	signedInPage: page,
}) => {
	page.on("worker", (worker) =>
		worker.evaluate(
			"setInterval(() => gc({ type: 'major', execution: 'async' }), 10)",
		),
	);
	const files = Array.from({ length: 12 }, (_, index) => [
		`${index}.wav`,
		createNoiseFile(),
	]);
	const directory = await writeMusicDirectory(Object.fromEntries(files));
	await openUploadPage(page);
	await chooseFiles(page, directory, "Choose folder");

	await expect(page.getByRole("main")).toContainText("12 songs added", {
		timeout: 60_000,
	});
});

// Writes Brotli and gzip copies beside the web build's files, at levels too slow to use per request.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const WEB_DIRECTORY = join(import.meta.dirname, "../../front/dist");
const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg|ttf|wasm|webmanifest)$/;

async function compressFile(path: string): Promise<void> {
	const content = await readFile(path);
	await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
	await writeFile(
		`${path}.gz`,
		await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
	);
}

const paths = await readdir(WEB_DIRECTORY, { recursive: true });
await Promise.all(
	paths
		.filter((path) => COMPRESSIBLE_FILE.test(path))
		.map((path) => compressFile(join(WEB_DIRECTORY, path))),
);

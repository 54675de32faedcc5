// Writes Brotli and gzip copies beside the web build's files, at levels too slow to use per request.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const WEB_DIRECTORY = join(import.meta.dirname, "../../front/dist");
const COMPRESSIBLE_FILE = /\.(css|html|ico|js|json|svg|ttf|wasm|webmanifest)$/;

/** The highest takes seconds. BROTLI_QUALITY=4 suits builds that only tests will load. */
const BROTLI_QUALITY = Number(
	process.env.BROTLI_QUALITY || constants.BROTLI_MAX_QUALITY,
);

async function compressFile(path: string): Promise<void> {
	const content = await readFile(path);
	await writeFile(
		`${path}.br`,
		await promisify(brotliCompress)(content, {
			params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
		}),
	);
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

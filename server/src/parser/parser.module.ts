import { extname, join } from "node:path";
import { Module } from "@nestjs/common";
import { CoverParserPool, ParserPool } from "./parser-pool";

// The worker has this module's extension, in the source tree and in the build.
const WORKER_PATH = join(
	import.meta.dirname,
	`parser.worker${extname(import.meta.filename)}`,
);

@Module({
	providers: [
		{ provide: ParserPool, useFactory: () => new ParserPool(WORKER_PATH) },
		{
			provide: CoverParserPool,
			useFactory: () => new CoverParserPool(WORKER_PATH),
		},
	],
	exports: [CoverParserPool, ParserPool],
})
export class ParserModule {}

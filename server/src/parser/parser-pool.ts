import { parseArgs } from "node:util";
import { errorBodySchema } from "@cratewell/models/errors";
import type { OnApplicationShutdown } from "@nestjs/common";
import workerpool from "workerpool";
import { ApiException } from "../exceptions/api.exception";
import type { ParserTasks } from "./parser.worker";

/** One stuck file does not hold up the others, and each server process has a pool of its own. */
const MAX_PROCESS_COUNT = 2;
const MAX_HEAP_MB = 160;

/** The input exceeded a parser's time limit or memory limit, or crashed it. */
export class ParserFailedException extends ApiException {
	constructor(cause: unknown) {
		super(
			"processing_failed",
			"This file couldn't be processed. It may be damaged.",
			{ cause },
		);
	}
}

/** The module loaders of this process, which its workers need too. */
function getImportArguments(): string[] {
	const { values } = parseArgs({
		args: process.execArgv,
		options: { import: { type: "string", multiple: true } },
		strict: false,
	});
	return (values.import ?? []).map((specifier) => `--import=${specifier}`);
}

/** Runs the parsers of users' files in child processes, because a thread cannot contain a native crash. */
export class ParserPool implements OnApplicationShutdown {
	private readonly pool;

	constructor(workerPath: string) {
		this.pool = workerpool.pool(workerPath, {
			workerType: "process",
			maxWorkers: MAX_PROCESS_COUNT,
			forkOpts: {
				execArgv: [
					...getImportArguments(),
					`--max-old-space-size=${MAX_HEAP_MB}`,
				],
				// No secrets. MALLOC_ARENA_MAX is sharp's advice against fragmentation.
				env: { PATH: process.env.PATH, MALLOC_ARENA_MAX: "2" },
				serialization: "advanced",
			},
		});
	}

	/** Rejects with an ApiException if the input is at fault. Any other error is transient. */
	async runTask<Name extends keyof ParserTasks>(
		name: Name,
		parameters: Parameters<ParserTasks[Name]>,
		timeoutMs: number,
	): Promise<Awaited<ReturnType<ParserTasks[Name]>>> {
		for (let attempt = 1; ; attempt++) {
			try {
				return await this.pool
					.exec(name, parameters)
					.timeout(timeoutMs);
			} catch (error) {
				const hasExited = error instanceof workerpool.TerminateError;
				// Each process that was killed while idle costs one attempt.
				if (hasExited && attempt <= MAX_PROCESS_COUNT) continue;
				if (
					hasExited ||
					error instanceof workerpool.Promise.TimeoutError
				)
					throw new ParserFailedException(error);
				// An ApiException loses its class on the way between processes.
				const { data: body } = errorBodySchema.safeParse(error);
				throw body ? new ApiException(body.code, body.message) : error;
			}
		}
	}

	async onApplicationShutdown(): Promise<void> {
		await this.pool.terminate(true);
	}
}

/** Renders the covers that requests wait for, which must not queue behind uploads. */
export class CoverParserPool extends ParserPool {}

import { execa, type Options } from "execa";

/** Runs child processes as one unit: a signal, or the exit of any child, stops them all. */
export class Supervisor {
	private readonly controller = new AbortController();
	private readonly children: Promise<unknown>[] = [];

	constructor() {
		for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
			process.on(signal, () => this.shutDown());
	}

	startNodeProcess(
		name: string,
		nodeArguments: string[],
		options: Pick<Options, "cwd" | "env">,
	) {
		const child = execa(process.execPath, nodeArguments, {
			...options,
			stdio: ["ignore", "pipe", "inherit"],
			buffer: false,
			reject: false,
			cancelSignal: this.controller.signal,
		});
		this.children.push(child);
		child.then(({ exitCode, signal }) =>
			this.shutDown(
				`${name} exited with ${signal ?? `code ${exitCode}`}.`,
			),
		);
		return child;
	}

	/** Prints `failure`, if any, and exits once every child has. Only the first call counts. */
	async shutDown(failure?: unknown): Promise<void> {
		if (this.controller.signal.aborted) return;
		this.controller.abort();
		if (failure) console.error(failure);
		await Promise.all(this.children);
		process.exit(failure ? 1 : 0);
	}
}

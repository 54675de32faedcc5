import type { InstanceCoordinator } from "./platform";

/** For an app that runs as one process: locks are in memory, and no other instance listens. */
export function createProcessCoordinator(): InstanceCoordinator {
	const lastTasks = new Map<string, Promise<unknown>>();
	function runExclusive<Result>(name: string, task: () => Promise<Result>) {
		const result = (lastTasks.get(name) ?? Promise.resolve()).then(task);
		lastTasks.set(
			name,
			result.catch(() => undefined),
		);
		return result;
	}
	return {
		runExclusive,
		runPreemptible: runExclusive,
		broadcastMessage() {},
		onMessage: () => () => {},
	};
}

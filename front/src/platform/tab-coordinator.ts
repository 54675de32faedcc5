import type { InstanceCoordinator } from "@cratewell/state/platform";
import { createProcessCoordinator } from "@cratewell/state/process-coordinator";

/** A tab that holds a lock and does not answer a probe within this time counts as frozen. */
const PROBE_INTERVAL_MS = 5_000;

type ReleaseLock = () => void;

function requestLock(name: string, options: LockOptions): Promise<ReleaseLock> {
	return new Promise((resolve, reject) => {
		const holdLock = () => new Promise<void>((release) => resolve(release));
		navigator.locks.request(name, options, holdLock).catch(reject);
	});
}

/** Waits for as long as the holder answers probes, and steals the lock otherwise. */
function acquireLock(
	tabs: InstanceCoordinator,
	name: string,
): Promise<ReleaseLock> {
	const controller = new AbortController();
	let isAwaitingAnswer = false;
	const unsubscribe = tabs.onMessage(`lock-answer:${name}`, () => {
		isAwaitingAnswer = false;
	});
	const timer = setInterval(() => {
		if (isAwaitingAnswer) return controller.abort();
		isAwaitingAnswer = true;
		tabs.broadcastMessage(`lock-probe:${name}`, null);
	}, PROBE_INTERVAL_MS);
	return requestLock(name, { signal: controller.signal })
		.finally(() => {
			clearInterval(timer);
			unsubscribe();
		})
		.catch(() => requestLock(name, { steal: true }));
}

/** For browsers. Coordinates tabs through Web Locks and one BroadcastChannel. */
export function createTabCoordinator(): InstanceCoordinator {
	const channel = new BroadcastChannel("cratewell");
	// Queues this tab's own tasks, because a tab does not receive its own probes.
	const localLocks = createProcessCoordinator();
	const tabs: InstanceCoordinator = {
		runExclusive: async (name, task) => navigator.locks.request(name, task),
		runPreemptible: (name, task) =>
			localLocks.runExclusive(name, async () => {
				const releaseLock = await acquireLock(tabs, name);
				const unsubscribe = tabs.onMessage(`lock-probe:${name}`, () =>
					tabs.broadcastMessage(`lock-answer:${name}`, null),
				);
				try {
					return await task();
				} finally {
					unsubscribe();
					releaseLock();
				}
			}),
		broadcastMessage: (topic, message) =>
			channel.postMessage({ topic, message }),
		onMessage(topic, listener) {
			function handleMessage({ data }: MessageEvent) {
				if (data.topic === topic) listener(data.message);
			}
			channel.addEventListener("message", handleMessage);
			return () => channel.removeEventListener("message", handleMessage);
		},
	};
	return tabs;
}

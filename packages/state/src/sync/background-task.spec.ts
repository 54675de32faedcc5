import { rejectAsUnreachable } from "@cratewell/test/support/library-app";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createProcessCoordinator } from "../process-coordinator";
import { BackgroundTask } from "./background-task";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTask(runTask) {
	const context = {
		signal: new AbortController().signal,
		platform: { instances: createProcessCoordinator() },
	};
	return new BackgroundTask(context, "test", runTask);
}

it("shares one run between simultaneous requests", async () => {
	const runTask = vi.fn();
	const task = createTask(runTask);
	await Promise.all([task.requestRun(), task.requestRun()]);
	expect(runTask).toHaveBeenCalledOnce();
});

it("lets automatic triggers skip the backoff only three times", async () => {
	const runTask = vi.fn(rejectAsUnreachable);
	const task = createTask(runTask);
	await task.requestRun();
	for (let triggerCount = 0; triggerCount < 20; triggerCount++) {
		task.suggestRun();
		await vi.advanceTimersByTimeAsync(1);
	}
	expect(runTask).toHaveBeenCalledTimes(4);
});

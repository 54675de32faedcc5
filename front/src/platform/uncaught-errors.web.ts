export function onUncaughtError(listener: (error: unknown) => void): void {
	addEventListener("error", ({ error }) => {
		// Notices such as ResizeObserver's carry no error.
		if (error) listener(error);
	});
	addEventListener("unhandledrejection", ({ reason }) => listener(reason));
}

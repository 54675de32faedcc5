export function onUncaughtError(listener: (error: unknown) => void): void {
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error, isFatal) => {
		// The listener goes first, because the default handler ends the process on a fatal error.
		listener(error);
		defaultHandler(error, isFatal);
	});
}

// Vitest compiles only its own process. The server's parser processes inherit this loader.
const LOADER_ARGUMENT = "--import=tsx";

// A worker runs this file again for each spec.
if (!process.execArgv.includes(LOADER_ARGUMENT))
	process.execArgv.push(LOADER_ARGUMENT);

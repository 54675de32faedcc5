// Vitest compiles only its own process. The server's parser processes inherit this loader.
process.execArgv.push("--import=@swc-node/register/esm-register");

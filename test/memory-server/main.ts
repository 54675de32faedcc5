// The entry of the child process that `startMemoryServerProcess` starts.
import { writeFileSync } from "node:fs";
import { startMemoryServer } from "./memory-server";
import { getCodePath } from "./memory-server-process";

const codeDirectory = process.env.CODE_DIRECTORY;
if (!codeDirectory) throw new Error("CODE_DIRECTORY is not set");

const server = await startMemoryServer({
	onSignInCode: (email, code) =>
		writeFileSync(getCodePath(codeDirectory, email), code),
});
// The IPC channel also closes when the parent is killed.
process.once("disconnect", server.close);
process.send?.(server.url);

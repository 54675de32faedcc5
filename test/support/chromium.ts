import which from "which";

// The headless shell opens pages in about half the time.
const EXECUTABLE_NAMES = [
	"chromium-headless-shell",
	"chromium",
	"chromium-browser",
	"google-chrome",
];

function findChromium(): string {
	const path =
		process.env.CHROMIUM_PATH ??
		EXECUTABLE_NAMES.map((name) =>
			which.sync(name, { nothrow: true }),
		).find(Boolean);
	if (!path)
		throw new Error(
			"Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.",
		);
	return path;
}

export function getLaunchOptions() {
	return {
		executablePath: findChromium(),
		args: ["--disable-gpu", "--disable-quic"],
	};
}

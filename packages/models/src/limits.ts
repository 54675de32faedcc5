export const BYTES_PER_MB = 1_000_000;
export const BYTES_PER_GB = 1_000_000_000;

export const LIMITS = {
	audioFileBytes: 2 * BYTES_PER_GB,
	artworkBytes: 20 * BYTES_PER_MB,
	artworkPixels: 50_000_000,
	nameLength: 1_000,
	pathLength: 4_000,
	lyricsLength: 100_000,
	chaptersPerTrack: 1_000,
	tracksPerAccount: 100_000,
	entriesPerList: 100_000,
	jsonBodyBytes: 10 * BYTES_PER_MB,
	anonymousJsonBodyBytes: 10_000,
	codesPerHourPerEmail: 10,
	codesPerHourPerClient: 100,
} as const;

/** The Cratewell mark, a record rising from a crate, on a 48 by 48 grid. Fill it with the even-odd rule. */
export const MARK_PATH = [
	// The record, its label and its spindle hole.
	"M7.3 23a17 17 0 1 1 33.4 0H29.8a6.5 6.5 0 1 0-11.6 0z",
	"M24 17.8a2.2 2.2 0 1 0 0 4.4 2.2 2.2 0 0 0 0-4.4z",
	// A highlight on the grooves.
	"M12.2 16.3a12.4 12.4 0 0 1 7.9-8.1.95.95 0 0 1 .6 1.8 10.5 10.5 0 0 0-6.7 6.9.95.95 0 0 1-1.8-.6z",
	// The crate and its handle.
	"M5.5 25.5h37a2 2 0 0 1 2 2.2l-1.3 13A4.8 4.8 0 0 1 38.4 45H9.6a4.8 4.8 0 0 1-4.8-4.3l-1.3-13a2 2 0 0 1 2-2.2z",
	"M19 30a2 2 0 0 0 0 4h10a2 2 0 0 0 0-4z",
].join("");

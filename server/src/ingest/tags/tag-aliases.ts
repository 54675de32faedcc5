/**
 * The keys of each field in Vorbis comments, APEv2, ID3, MP4 and RIFF INFO, the preferred first.
 * They are spelled as `cleanTags` normalizes them: upper case, without spaces or punctuation.
 */
export const TAG_ALIASES = {
	title: ["TIT2", "TT2", "©NAM", "TITLE", "INAM", "TITL"],
	artist: ["TPE1", "TP1", "©ART", "ARTIST", "IART", "ARTISTS", "AUTHOR"],
	albumArtist: ["TPE2", "TP2", "AART", "ALBUMARTIST", "ALBUMARTISTS"],
	album: ["TALB", "TAL", "©ALB", "ALBUM", "IPRD"],
	trackNo: ["TRCK", "TRK", "TRKN", "TRACKNUMBER", "TRACK", "ITRK", "IPRT"],
	discNo: ["TPOS", "TPA", "DISK", "DISCNUMBER", "DISC"],
	year: ["TDRC", "TYER", "TYE", "©DAY", "DATE", "YEAR", "ICRD", "TDRL"],
	genre: ["TCON", "TCO", "©GEN", "GNRE", "GENRE", "IGNR"],
	composer: ["TCOM", "TCM", "©WRT", "COMPOSER", "IMUS"],
	compilation: ["TCMP", "TCP", "CPIL", "COMPILATION", "ITUNESCOMPILATION"],
	lyrics: [
		"SYLT",
		"SYNCEDLYRICS",
		"USLT",
		"ULT",
		"©LYR",
		"LYRICS",
		"UNSYNCEDLYRICS",
	],
	cueSheet: ["CUESHEET"],
	trackGainDb: ["REPLAYGAINTRACKGAIN"],
	trackPeak: ["REPLAYGAINTRACKPEAK"],
	albumGainDb: ["REPLAYGAINALBUMGAIN"],
	albumPeak: ["REPLAYGAINALBUMPEAK"],
};

export type TagField = keyof typeof TAG_ALIASES;

import workerpool from "workerpool";
import { renderArtwork, renderArtworkSize } from "../artwork/render-artwork";
import { readAudioFile } from "../ingest/read-audio-file";
import { readCover } from "../ingest/read-cover";

const parserTasks = {
	readAudioFile,
	readCover,
	renderArtwork,
	renderArtworkSize,
};
export type ParserTasks = typeof parserTasks;

// The server may have been killed while this process was starting.
if (process.connected) workerpool.worker(parserTasks);

import workerpool from "workerpool";
import { renderArtwork } from "../artwork/render-artwork";
import { readAudioFile } from "../ingest/read-audio-file";

const parserTasks = { readAudioFile, renderArtwork };
export type ParserTasks = typeof parserTasks;

// The server may have been killed while this process was starting.
if (process.connected) workerpool.worker(parserTasks);

export { LyricsPanel as default } from "~/pages/player/lyrics-panel";

export { SongsSection as default } from "~/pages/library/songs-section";

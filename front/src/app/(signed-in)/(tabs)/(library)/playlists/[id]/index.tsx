export { PlaylistPage as default } from "~/pages/playlist/playlist-page";

export { PlaylistsSection as default } from "~/pages/library/playlists-section";

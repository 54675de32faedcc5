export { PlaylistEditorPage as default } from "~/pages/playlist/playlist-editor-page";

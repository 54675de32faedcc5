export { AddSongsPage as default } from "~/pages/playlist/add-songs-page";

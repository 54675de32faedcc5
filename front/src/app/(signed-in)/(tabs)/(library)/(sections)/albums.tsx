export { AlbumsSection as default } from "~/pages/library/albums-section";

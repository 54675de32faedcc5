export { AlbumPage as default } from "~/pages/album/album-page";

export { AlbumEditPage as default } from "~/pages/edit/bulk-edit-pages";

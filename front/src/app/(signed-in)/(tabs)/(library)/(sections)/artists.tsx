export { ArtistsSection as default } from "~/pages/library/artists-section";

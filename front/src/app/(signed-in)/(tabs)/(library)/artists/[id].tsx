export { ArtistPage as default } from "~/pages/artist/artist-page";

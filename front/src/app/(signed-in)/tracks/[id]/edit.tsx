export { TrackEditPage as default } from "~/pages/edit/track-edit-page";

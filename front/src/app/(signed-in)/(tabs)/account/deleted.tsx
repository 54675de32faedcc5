export { DeletedTracksPage as default } from "~/pages/account/deleted/deleted-tracks-page";

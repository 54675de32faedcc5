export { DownloadsPage as default } from "~/pages/downloads/downloads-page";

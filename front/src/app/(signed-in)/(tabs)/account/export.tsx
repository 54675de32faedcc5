export { ExportPage as default } from "~/pages/account/export-page";

export { SmartListPage as default } from "~/pages/smart-list/smart-list-page";

export { DataPage as default } from "~/pages/account/data-page";

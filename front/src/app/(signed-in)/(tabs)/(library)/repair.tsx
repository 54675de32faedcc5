export { RepairPage as default } from "~/pages/repair/repair-page";

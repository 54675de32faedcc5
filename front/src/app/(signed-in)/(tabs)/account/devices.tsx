export { DevicesPage as default } from "~/pages/account/devices-page";

export { AccountPage as default } from "~/pages/account/account-page";

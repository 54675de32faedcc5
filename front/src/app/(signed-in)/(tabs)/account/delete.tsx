export { DeleteAccountPage as default } from "~/pages/account/delete-account-page";

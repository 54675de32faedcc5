export { AccountStack as default } from "~/pages/account/account-stack";

export const unstable_settings = { anchor: "index" };

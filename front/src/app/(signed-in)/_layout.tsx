export { SignedInLayout as default } from "~/components/shell/signed-in-layout";

export const unstable_settings = { anchor: "(tabs)" };

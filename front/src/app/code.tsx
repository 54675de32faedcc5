export { CodePage as default } from "~/pages/sign-in/code-page";

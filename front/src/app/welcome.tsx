export { WelcomePage as default } from "~/pages/sign-in/welcome-page";

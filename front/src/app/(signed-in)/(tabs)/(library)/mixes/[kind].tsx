export { MixPage as default } from "~/pages/mix/mix-page";

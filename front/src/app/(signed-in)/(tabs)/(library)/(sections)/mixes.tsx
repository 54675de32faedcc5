export { MixesSection as default } from "~/pages/library/mixes-section";

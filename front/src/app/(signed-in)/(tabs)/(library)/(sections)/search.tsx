export { SearchSection as default } from "~/pages/search/search-section";

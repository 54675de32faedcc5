export { ChaptersPanel as default } from "~/pages/player/chapters-panel";

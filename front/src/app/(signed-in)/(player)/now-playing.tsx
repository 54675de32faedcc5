export { NoPanel as default } from "~/pages/player/player-layout";

export { PlayerLayout as default } from "~/pages/player/player-layout";

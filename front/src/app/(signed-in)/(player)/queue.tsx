export { QueuePanel as default } from "~/pages/player/queue-panel";

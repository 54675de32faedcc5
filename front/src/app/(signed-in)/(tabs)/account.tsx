export { NotFoundPage as default } from "~/pages/not-found/not-found-page";

export { RootLayout as default } from "~/components/shell/root-layout";
export { RenderErrorScreen as ErrorBoundary } from "~/diagnostics/error-screen";

export { UploadPage as default } from "~/pages/upload/upload-page";

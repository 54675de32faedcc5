export { SelectionEditPage as default } from "~/pages/edit/bulk-edit-pages";

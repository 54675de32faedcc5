// A Modal is a view controller. While one closes, iOS drops a share sheet, a picker or a modal
// route that opens, which is what a menu item does.
export { FullWindowOverlay as SheetWindow } from "react-native-screens";

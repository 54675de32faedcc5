export { PlansPage as default } from "~/pages/account/plans/plans-page";

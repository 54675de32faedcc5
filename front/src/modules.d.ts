declare module "iconsax-react-nativejs/dist/cjs/*" {
	import type { Icon } from "iconsax-react-nativejs";

	const icon: Icon;
	export default icon;
}

declare module "*.woff2" {
	const url: string;
	export default url;
}

declare module "*.module.css" {
	const classNames: Record<string, string>;
	export default classNames;
}

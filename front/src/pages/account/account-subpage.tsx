import type { PropsWithChildren } from "react";
import { Screen, ScreenHeader } from "~/components/screen";
import { ScrollColumn } from "~/primitives/scroll-column";
import { useAccountBackdrop } from "./use-account-backdrop";

export function AccountSubpage({
	title,
	children,
}: PropsWithChildren<{ title: string }>) {
	return (
		<Screen title={title} backdropColors={useAccountBackdrop()}>
			<ScreenHeader title={title} hasBackButton />
			<ScrollColumn>{children}</ScrollColumn>
		</Screen>
	);
}

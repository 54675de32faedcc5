import type { PropsWithChildren } from "react";
import { Screen, ScreenHeader } from "~/components/screen";
import { ScrollColumn } from "~/primitives/scroll-column";

export function AccountSubpage({
	title,
	children,
}: PropsWithChildren<{ title: string }>) {
	return (
		<Screen title={title}>
			<ScreenHeader title={title} hasBackButton />
			<ScrollColumn>{children}</ScrollColumn>
		</Screen>
	);
}

import { Tabs } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen";
import { LIBRARY_SECTIONS } from "~/components/shell/destinations";
import { TAB_NAVIGATOR_PROPS } from "~/components/shell/tab-options";
import { useLayout } from "~/hooks/use-layout";
import { SearchQueryContext } from "../search/search-query";
import { LibraryHeader } from "./library-header";
import { sectionColorsAtom } from "./section-backdrop";
import { useIdleGrouping } from "./use-idle-grouping";

/** What stays in place around the five sections and Search. */
function LibraryFrame({
	routeName,
	children,
}: PropsWithChildren<{ routeName?: string }>) {
	const { t } = useTranslation();
	const { isWide } = useLayout();
	const href = routeName === "index" ? "/" : `/${routeName}`;
	const section = LIBRARY_SECTIONS.find(
		(candidate) => candidate.href === href,
	);
	useIdleGrouping();
	const colors = useAtomValue(sectionColorsAtom);
	// Search keeps the previous section's colours, and has none when a link opened it.
	const hasColors = section || colors?.length;
	const title = t(section?.labelKey ?? "library.search.title");
	return (
		<Screen title={title} backdropColors={hasColors ? colors : undefined}>
			<LibraryHeader
				title={isWide ? title : t("common.navigation.library")}
				activeHref={section?.href}
			/>
			{children}
		</Screen>
	);
}

export function LibraryPage() {
	const [queryAtom] = useState(() => atom(""));
	return (
		<SearchQueryContext value={queryAtom}>
			<Tabs
				{...TAB_NAVIGATOR_PROPS}
				tabBar={() => null}
				layout={({ state, children }) => (
					<LibraryFrame routeName={state.routes[state.index]?.name}>
						{children}
					</LibraryFrame>
				)}
			/>
		</SearchQueryContext>
	);
}

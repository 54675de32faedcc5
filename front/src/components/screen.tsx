import { router, useIsFocused } from "expo-router";
import { atom, useSetAtom } from "jotai";
import { type PropsWithChildren, type ReactNode, use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { DockHeightContext, useLayout } from "~/hooks/use-layout";
import { setDocumentTitle } from "~/platform/document-title";
import { useFocusRestoration } from "~/platform/focus-restoration";
import { IconButton } from "~/primitives/icon-button";
import { Text } from "~/primitives/text";
import { Backdrop } from "./backdrop";

/** The focused screen's colours, which the wide shell paints behind both sidebar and content. */
export const backdropColorsAtom = atom<readonly string[] | undefined>(
	undefined,
);

/** Falls back to the library for a screen that was opened by its URL. */
export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

interface ScreenProps {
	/** The window title. */
	title: string;
	/** A stable array, such as an Artwork's `colors`. Defaults to those of the current track. */
	backdropColors?: readonly string[];
}

/** The root of every screen: background, safe area and window title. */
export function Screen({
	title,
	backdropColors,
	children,
}: PropsWithChildren<ScreenProps>) {
	const { t } = useTranslation();
	const { top, left, right } = useSafeAreaInsets();
	const isFocused = useIsFocused();
	const setBackdropColors = useSetAtom(backdropColorsAtom);
	const isBesideSidebar =
		useLayout().isWide && use(DockHeightContext) !== null;

	useEffect(() => {
		if (!isFocused) return;
		setBackdropColors(backdropColors);
		setDocumentTitle(`${title} · ${t("common.appName")}`);
	}, [isFocused, backdropColors, setBackdropColors, title, t]);

	return (
		<View {...useFocusRestoration(isFocused)} style={styles.screen}>
			{!isBesideSidebar && <Backdrop colors={backdropColors} />}
			<View
				style={styles.safeArea(top, isBesideSidebar ? 0 : left, right)}
			>
				{children}
			</View>
		</View>
	);
}

interface ScreenHeaderProps {
	title?: string;
	hasBackButton?: boolean;
	/** Buttons at the trailing edge. */
	children?: ReactNode;
}

export function ScreenHeader({
	title,
	hasBackButton,
	children,
}: ScreenHeaderProps) {
	const { t } = useTranslation();
	const { gutter, headerHeight } = useLayout();
	return (
		<View style={styles.header(gutter, headerHeight)}>
			{hasBackButton && (
				<IconButton
					icon="back"
					label={t("common.back")}
					onPress={navigateBack}
					style={styles.backButton}
				/>
			)}
			<View style={styles.title}>
				{title ? (
					<Text
						role="heading"
						aria-level={1}
						variant={hasBackButton ? "heading" : "title"}
						numberOfLines={1}
					>
						{title}
					</Text>
				) : null}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	safeArea: (
		paddingTop: number,
		paddingLeft: number,
		paddingRight: number,
	) => ({ flex: 1, paddingTop, paddingLeft, paddingRight }),
	header: (gutter: number, minHeight: number) => ({
		minHeight,
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingHorizontal: gutter,
	}),
	backButton: { marginLeft: -14 },
	title: { flex: 1 },
});

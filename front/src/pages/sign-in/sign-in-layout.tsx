import type { PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen, ScreenHeader } from "~/components/screen";
import { useLayout } from "~/hooks/use-layout";
import { ScrollColumn } from "~/primitives/scroll-column";
import { SIZES } from "~/theme/tokens";
import { CrateIllustration } from "./crate-illustration";

/** The illustration shrinks to leave this much, so that both buttons show on a small phone. */
const FORM_HEIGHT = 450;
/** Includes an error under the email field, which would otherwise move the centred page. */
const RESERVED_FORM_HEIGHTS = { narrow: 484, wide: 540 };
const MIN_ILLUSTRATION_WIDTH = 96;

interface SignInLayoutProps {
	title: string;
	isFirstStep?: boolean;
}

export function SignInLayout({
	title,
	isFirstStep = false,
	children,
}: PropsWithChildren<SignInLayoutProps>) {
	const { isWide, contentHeight } = useLayout();
	const { width } = useWindowDimensions();
	return (
		<Screen title={title}>
			{!isFirstStep && <ScreenHeader hasBackButton />}
			<ScrollColumn style={styles.columns(isWide, isWide || isFirstStep)}>
				{(isWide || isFirstStep) && (
					<CrateIllustration
						width={
							isWide
								? Math.min(width * 0.34, 520)
								: Math.min(
										width * 0.58,
										340,
										Math.max(
											MIN_ILLUSTRATION_WIDTH,
											contentHeight - FORM_HEIGHT,
										),
									)
						}
					/>
				)}
				<View
					style={[
						styles.form,
						isFirstStep && styles.firstForm(isWide),
					]}
				>
					{children}
				</View>
			</ScrollColumn>
		</Screen>
	);
}

const styles = StyleSheet.create({
	columns: (isWide: boolean, isCentered: boolean) => ({
		flexDirection: isWide ? "row" : "column",
		alignItems: "center",
		justifyContent: isCentered ? "center" : "flex-start",
		gap: isWide ? 88 : 32,
		paddingVertical: 16,
	}),
	form: { width: "100%", maxWidth: SIZES.form, gap: 16 },
	firstForm: (isWide: boolean) => ({
		minHeight: RESERVED_FORM_HEIGHTS[isWide ? "wide" : "narrow"],
	}),
});

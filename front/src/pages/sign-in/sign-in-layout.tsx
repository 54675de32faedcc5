import type { PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen, ScreenHeader } from "~/components/screen";
import { useLayout } from "~/hooks/use-layout";
import { ScrollColumn } from "~/primitives/scroll-column";
import { SIZES } from "~/theme/tokens";
import { CrateIllustration, ILLUSTRATION_COLORS } from "./crate-illustration";

interface SignInLayoutProps {
	title: string;
	isFirstStep?: boolean;
}

export function SignInLayout({
	title,
	isFirstStep = false,
	children,
}: PropsWithChildren<SignInLayoutProps>) {
	const { isWide } = useLayout();
	const { width } = useWindowDimensions();
	return (
		<Screen title={title} backdropColors={ILLUSTRATION_COLORS}>
			{!isFirstStep && <ScreenHeader hasBackButton />}
			<ScrollColumn style={styles.columns(isWide, isWide || isFirstStep)}>
				{(isWide || isFirstStep) && (
					<CrateIllustration
						width={
							isWide
								? Math.min(width * 0.34, 520)
								: Math.min(width * 0.58, 340)
						}
					/>
				)}
				<View style={styles.form}>{children}</View>
			</ScrollColumn>
		</Screen>
	);
}

const styles = StyleSheet.create({
	columns: (isWide: boolean, isCentered: boolean) => ({
		maxWidth: "100%",
		flexDirection: isWide ? "row" : "column",
		alignItems: "center",
		justifyContent: isCentered ? "center" : "flex-start",
		gap: isWide ? 88 : 32,
		paddingVertical: 16,
	}),
	form: { width: "100%", maxWidth: SIZES.form, gap: 16 },
});

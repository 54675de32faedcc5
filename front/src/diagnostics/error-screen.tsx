import { type ErrorBoundaryProps, SplashScreen } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { restartApp } from "~/platform/restart-app";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { ThemeNameContext } from "~/theme/appearance";
import { reportRenderError } from "./report-error";

/** Needs no provider, since the failure may be in any of them. Without `onRetry`, the app failed to start. */
export function ErrorScreen({ onRetry }: { onRetry?(): void }) {
	const { t } = useTranslation();
	const { themeName = "light" } = useUnistyles().rt;
	useEffect(() => SplashScreen.hide(), []);
	const restartAction = {
		label: t("account.crash.restart"),
		onPress: restartApp,
	};
	return (
		<ThemeNameContext value={themeName}>
			<ScrollView
				role="main"
				style={styles.screen}
				contentContainerStyle={styles.content}
			>
				<View>
					<EmptyState
						icon="warning"
						title={t("account.crash.title")}
						message={t(
							onRetry
								? "account.crash.message"
								: "account.crash.startupMessage",
						)}
						action={
							onRetry
								? {
										label: t("common.tryAgain"),
										onPress: onRetry,
									}
								: restartAction
						}
					/>
				</View>
				{onRetry && (
					<Button
						{...restartAction}
						variant="text"
						style={styles.restartButton}
					/>
				)}
			</ScrollView>
		</ThemeNameContext>
	);
}

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps) {
	useEffect(() => reportRenderError(error), [error]);
	return <ErrorScreen onRetry={retry} />;
}

const styles = StyleSheet.create((theme) => ({
	screen: { backgroundColor: theme.colors.background },
	content: { flexGrow: 1, justifyContent: "center" },
	restartButton: { alignSelf: "center", marginTop: -16 },
}));

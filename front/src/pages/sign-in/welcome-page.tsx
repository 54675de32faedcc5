import { codeRequestSchema } from "@cratewell/models/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Wordmark } from "~/components/wordmark";
import { useClient } from "~/hooks/use-client";
import { useLayout } from "~/hooks/use-layout";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { FormField } from "~/primitives/text-field";
import { formatError } from "~/translations/format";
import { pendingEmailAtom } from "./pending-sign-in";
import { SignInLayout } from "./sign-in-layout";

type Intent = "signUp" | "signIn";

export function WelcomePage() {
	const { t } = useTranslation();
	const { session } = useClient();
	const { isWide } = useLayout();
	const expiredEmail = useAtomValue(session.expiredEmailAtom);
	const isAccountDeleted = useAtomValue(session.isAccountDeletedAtom);
	const introduction = t(expiredEmail ? "auth.sessionExpired" : "auth.pitch");
	const setPendingEmail = useSetAtom(pendingEmailAtom);
	const [pendingIntent, setPendingIntent] = useState<Intent | null>(null);
	const { control, handleSubmit, setError } = useForm({
		resolver: zodResolver(codeRequestSchema),
		defaultValues: { email: expiredEmail ?? "" },
	});

	async function requestCode(email: string, intent: Intent) {
		if (pendingIntent) return;
		setPendingIntent(intent);
		try {
			await session.requestCode(email, intent);
			setPendingEmail(email);
			router.push("/code");
		} catch (error) {
			setError("email", { message: formatError(error) });
		}
		setPendingIntent(null);
	}

	const submitSignUp = handleSubmit(({ email }) =>
		requestCode(email, "signUp"),
	);
	const submitSignIn = handleSubmit(({ email }) =>
		requestCode(email, "signIn"),
	);

	return (
		<SignInLayout title={t("auth.welcome")} isFirstStep>
			<Wordmark />
			<Text
				role="heading"
				aria-level={1}
				variant={isWide ? "display" : "heading"}
			>
				{t("auth.headline")}
			</Text>
			<Text variant={isWide ? "subheading" : "body"} color="secondary">
				{isAccountDeleted ? t("auth.accountDeleted") : introduction}
			</Text>
			<FormField
				control={control}
				name="email"
				label={t("auth.email")}
				placeholder={t("auth.emailPlaceholder")}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="go"
				onSubmitEditing={submitSignIn}
			/>
			<Button
				label={t("auth.signUp")}
				variant={expiredEmail ? "outlined" : "filled"}
				isBusy={pendingIntent === "signUp"}
				onPress={submitSignUp}
			/>
			<Button
				label={t("auth.signIn")}
				variant={expiredEmail ? "filled" : "outlined"}
				isBusy={pendingIntent === "signIn"}
				onPress={submitSignIn}
			/>
			<Text color="secondary" align="center">
				{t("auth.freePlan")}
			</Text>
		</SignInLayout>
	);
}

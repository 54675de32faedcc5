import { codeVerificationSchema, SIGN_IN_CODE } from "@cratewell/models/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import { Redirect } from "expo-router";
import { useAtom } from "jotai";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { runCommand } from "~/actions/action";
import { useClient } from "~/hooks/use-client";
import { Button } from "~/primitives/button";
import { showToast, ToastHost } from "~/primitives/overlay/toast";
import { Text } from "~/primitives/text";
import { FormField } from "~/primitives/text-field";
import { formatError } from "~/translations/format";
import { pendingEmailAtom } from "./pending-sign-in";
import { SignInLayout } from "./sign-in-layout";

const formSchema = codeVerificationSchema.pick({ code: true });

export function CodePage() {
	const { t } = useTranslation();
	const { session } = useClient();
	const [email, setPendingEmail] = useAtom(pendingEmailAtom);
	const { control, formState, handleSubmit, reset, setError, setValue } =
		useForm({
			resolver: zodResolver(formSchema),
			defaultValues: { code: "" },
		});
	const { isSubmitting } = formState;
	if (!email) return <Redirect href="/welcome" />;

	const submitCode = handleSubmit(async ({ code }) => {
		try {
			await session.verifyCode(email, code);
			setPendingEmail(null);
		} catch (error) {
			setError("code", { message: formatError(error) });
		}
	});

	function changeCode(code: string) {
		setValue("code", code);
		const isComplete =
			formSchema.safeParse({ code }).data?.code.length ===
			SIGN_IN_CODE.length;
		if (isComplete && !isSubmitting) submitCode();
	}

	const resendCode = async () => {
		await session.requestCode(email, "signIn");
		reset();
		showToast(t("auth.resent"));
	};

	return (
		<>
			<SignInLayout title={t("auth.codeTitle")}>
				<Text role="heading" aria-level={1} variant="title">
					{t("auth.codeTitle")}
				</Text>
				<Text variant="subheading" color="secondary">
					{t("auth.codeSent", {
						email,
						length: SIGN_IN_CODE.length,
						minutes: SIGN_IN_CODE.lifetimeMinutes,
					})}
				</Text>
				<FormField
					control={control}
					name="code"
					label={t("auth.code")}
					autoFocus
					inputMode="numeric"
					autoComplete="one-time-code"
					onChangeText={changeCode}
					onSubmitEditing={isSubmitting ? undefined : submitCode}
					style={styles.code}
				/>
				<Button
					label={t("auth.verify")}
					isBusy={isSubmitting}
					onPress={submitCode}
				/>
				<Button
					label={t("auth.resend")}
					variant="text"
					onPress={() => runCommand(resendCode)}
				/>
			</SignInLayout>
			<ToastHost />
		</>
	);
}

const styles = StyleSheet.create({
	code: {
		minHeight: 64,
		fontSize: 28,
		letterSpacing: 8,
		textAlign: "center",
	},
});

import { emailSchema } from "@cratewell/models/auth";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { z } from "zod";
import {
	SettingButton,
	SettingRow,
	SettingsSection,
} from "~/components/settings";
import { useClient, useUser } from "~/hooks/use-client";
import { Button } from "~/primitives/button";
import { FormField } from "~/primitives/text-field";
import { SIZES } from "~/theme/tokens";
import { formatError } from "~/translations/format";
import { AccountSubpage } from "./account-subpage";

const CONSEQUENCES = [
	{ key: "music", icon: "library" },
	{ key: "devices", icon: "devices" },
	{ key: "billing", icon: "warning" },
] as const;

function ConfirmationForm() {
	const { t } = useTranslation();
	const { session } = useClient();
	const { email } = useUser();
	const formSchema = z.object({
		email: z
			.string()
			.refine(
				(typedEmail) =>
					emailSchema.safeParse(typedEmail).data === email,
				t("account.deletion.mismatch"),
			),
	});
	const { control, formState, handleSubmit, setError } = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { email: "" },
	});
	const deleteAccount = handleSubmit(() =>
		session
			.deleteAccount()
			.catch((error) =>
				setError("email", { message: formatError(error) }),
			),
	);
	return (
		<View style={styles.form}>
			<FormField
				control={control}
				name="email"
				label={t("account.deletion.field", { email })}
				inputMode="email"
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
			/>
			<Button
				variant="destructive"
				label={t("account.deletion.confirm")}
				isBusy={formState.isSubmitting}
				onPress={deleteAccount}
			/>
		</View>
	);
}

export function DeleteAccountPage() {
	const { t } = useTranslation();
	return (
		<AccountSubpage title={t("account.deletion.title")}>
			<SettingsSection title={t("account.deletion.section")}>
				{CONSEQUENCES.map(({ key, icon }) => (
					<SettingRow
						key={key}
						icon={icon}
						label={t(`account.deletion.${key}`)}
						description={t(`account.deletion.${key}Message`)}
					/>
				))}
				<SettingButton
					icon="saveFile"
					label={t("account.deletion.exportFirst")}
					href="/account/export"
				/>
			</SettingsSection>
			<ConfirmationForm />
		</AccountSubpage>
	);
}

const styles = StyleSheet.create({
	form: { maxWidth: SIZES.form, gap: 16, marginTop: 8 },
});

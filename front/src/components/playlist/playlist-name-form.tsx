import { playlistEditSchema } from "@cratewell/models/playlist";
import type { Account } from "@cratewell/state/client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "~/hooks/use-client";
import { SheetBody } from "~/primitives/overlay/sheet-body";
import { closeSheet } from "~/primitives/overlay/sheet-store";
import { FormField } from "~/primitives/text-field";
import { formatError } from "~/translations/format";

const nameFormSchema = playlistEditSchema.pick({ name: true });

/** The name that was being typed when its sheet was swiped or tapped away. Reopening the sheet brings it back. */
const drafts = new WeakMap<Account, { initialName: string; name: string }>();

interface PlaylistNameFormProps {
	initialName?: string;
	submitLabel: string;
	/** The sheet closes once it resolves. */
	onSubmit(name: string): Promise<void>;
}

/** The content of a sheet that names a playlist. */
export function PlaylistNameForm({
	initialName = "",
	submitLabel,
	onSubmit,
}: PlaylistNameFormProps) {
	const { t } = useTranslation();
	const account = useAccount();
	const draft = drafts.get(account);
	const { control, setValue, handleSubmit, setError, setFocus, formState } =
		useForm({
			resolver: zodResolver(nameFormSchema),
			defaultValues: {
				name:
					draft?.initialName === initialName
						? draft.name
						: initialName,
			},
		});
	// `autoFocus` would run before the sheet notes where to return the focus to.
	useEffect(() => {
		const frameId = requestAnimationFrame(() => setFocus("name"));
		return () => cancelAnimationFrame(frameId);
	}, [setFocus]);
	function changeName(name: string) {
		setValue("name", name, { shouldValidate: formState.isSubmitted });
		drafts.set(account, { initialName, name });
	}

	function closeForm() {
		drafts.delete(account);
		closeSheet();
	}

	const submitName = handleSubmit(({ name }) =>
		onSubmit(name).then(closeForm, (error: unknown) =>
			setError("name", { message: formatError(error) }),
		),
	);
	return (
		<SheetBody
			onCancel={closeForm}
			action={{
				label: submitLabel,
				isBusy: formState.isSubmitting,
				onPress: submitName,
			}}
		>
			<FormField
				control={control}
				name="name"
				label={t("library.playlists.name")}
				selectTextOnFocus
				autoComplete="off"
				enterKeyHint="done"
				onChangeText={changeName}
				onSubmitEditing={submitName}
			/>
		</SheetBody>
	);
}

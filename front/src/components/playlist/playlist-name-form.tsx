import { playlistEditSchema } from "@cratewell/models/playlist";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SheetBody } from "~/primitives/overlay/sheet-body";
import { closeSheet } from "~/primitives/overlay/sheet-store";
import { FormField } from "~/primitives/text-field";
import { formatError } from "~/translations/format";

const nameFormSchema = playlistEditSchema.pick({ name: true });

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
	const { control, handleSubmit, setError, setFocus, formState } = useForm({
		resolver: zodResolver(nameFormSchema),
		defaultValues: { name: initialName },
	});
	// `autoFocus` would run before the sheet notes where to return the focus to.
	useEffect(() => {
		const frameId = requestAnimationFrame(() => setFocus("name"));
		return () => cancelAnimationFrame(frameId);
	}, [setFocus]);
	const submitName = handleSubmit(({ name }) =>
		onSubmit(name).then(closeSheet, (error: unknown) =>
			setError("name", { message: formatError(error) }),
		),
	);
	return (
		<SheetBody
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
				onSubmitEditing={submitName}
			/>
		</SheetBody>
	);
}

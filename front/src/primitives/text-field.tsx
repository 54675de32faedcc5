import type { Ref } from "react";
import {
	type FieldPath,
	type FieldValues,
	type UseControllerProps,
	useController,
} from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FONT_FAMILY } from "~/platform/fonts";
import { useColors, useThemeName } from "~/theme/appearance";
import { RADII, SIZES } from "~/theme/tokens";
import { FieldError } from "./field-error";
import { Text } from "./text";

interface TextFieldProps extends TextInputProps {
	label: string;
	error?: string;
	ref?: Ref<TextInput>;
}

function TextField({ label, error, style, ...props }: TextFieldProps) {
	return (
		<View style={styles.field}>
			<Text variant="label" aria-hidden>
				{label}
			</Text>
			<TextInput
				aria-label={label}
				aria-invalid={Boolean(error)}
				placeholderTextColor={useColors().secondary}
				keyboardAppearance={useThemeName()}
				{...props}
				style={[
					styles.input,
					props.multiline && styles.multiline,
					Boolean(error) && styles.invalid,
					style,
				]}
			/>
			{error ? <FieldError message={error} /> : null}
		</View>
	);
}

type FormFieldProps<Values extends FieldValues, Output> = Pick<
	UseControllerProps<Values, FieldPath<Values>, Output>,
	"control" | "name"
> &
	TextFieldProps;

/** A TextField bound to a React Hook Form field. */
export function FormField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: FormFieldProps<Values, Output>) {
	const { field, fieldState } = useController({ control, name });
	return (
		<TextField
			ref={field.ref}
			value={field.value}
			onChangeText={field.onChange}
			onBlur={field.onBlur}
			error={fieldState.error?.message}
			{...props}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: { gap: 6 },
	input: {
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: RADII.base,
		borderWidth: 1,
		borderColor: theme.colors.outline,
		backgroundColor: theme.colors.fill,
		color: theme.colors.text,
		fontFamily: FONT_FAMILY,
		// Mobile Safari zooms in on smaller input text.
		fontSize: 16,
		_web: { textOverflow: "ellipsis" },
	},
	multiline: { minHeight: 160, textAlignVertical: "top" },
	invalid: {
		borderColor: theme.colors.error,
		_web: { outlineColor: theme.colors.error },
	},
}));

import { useAnnouncement } from "~/hooks/use-announcement";
import { Text, type TextProps } from "./text";

interface FieldErrorProps extends Pick<TextProps, "style"> {
	message: string;
}

export function FieldError({ message, style }: FieldErrorProps) {
	useAnnouncement(message);
	return (
		<Text role="alert" color="error" style={style}>
			{message}
		</Text>
	);
}

/** Browsers render the results in less time than the frame that deferring them would cost. */
export function useTypedText(text: string): string {
	return text;
}

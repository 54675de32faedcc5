import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "~/components/screen";
import { interceptPageExit } from "~/platform/page-exit";
import { requestConfirmation } from "~/primitives/overlay/confirm";

/** Asks before the screen closes in any way while it `hasChanges`. */
export function useDiscardGuard(
	hasChanges: boolean,
	onDiscard: () => void,
): void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	// The router handles the browser's Back as a reset, which usePreventRemove does not see.
	useEffect(
		() => (hasChanges ? interceptPageExit(navigateBack) : undefined),
		[hasChanges],
	);
	usePreventRemove(hasChanges, async ({ data: { action } }) => {
		const isConfirmed = await requestConfirmation({
			title: t("editing.discard.title"),
			message: t("editing.discard.message"),
			confirmLabel: t("editing.discard.confirm"),
			cancelLabel: t("editing.discard.cancel"),
			isDestructive: true,
		});
		if (!isConfirmed) return;
		onDiscard();
		navigation.dispatch(action);
	});
}

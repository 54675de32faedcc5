import type { Account } from "@cratewell/state/client";
import { t } from "i18next";
import { useEffect, useEffectEvent, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useAccount } from "~/hooks/use-client";
import { showToast } from "~/primitives/overlay/toast";
import type { TagValues } from "./tag-values";

type FieldName = keyof TagValues;
type Draft = Map<FieldName, string>;
type Form = Pick<
	UseFormReturn<TagValues>,
	"formState" | "getValues" | "setValue"
>;

/** An account's drafts end with its session. */
const draftsByAccount = new WeakMap<Account, Map<string, Draft>>();

function getDrafts(account: Account): Map<string, Draft> {
	const drafts = draftsByAccount.get(account) ?? new Map();
	draftsByAccount.set(account, drafts);
	return drafts;
}

/**
 * Keeps the form's changed text for the next form with its `key`, since a browser does not let a page
 * cancel every Back. Call the returned function when the user saves or discards the changes.
 */
export function useDraft(
	{ formState, getValues, setValue }: Form,
	key: string,
): () => void {
	const drafts = getDrafts(useAccount());
	const shouldStoreDraftRef = useRef(true);

	const restoreDraft = useEffectEvent(() => {
		const draft = drafts.get(key);
		if (!draft) return;
		drafts.delete(key);
		for (const [name, text] of draft)
			setValue(name, text, { shouldDirty: true });
		showToast(t("editing.draftRestored"));
	});
	const storeDraft = useEffectEvent(() => {
		const names = Object.keys(formState.dirtyFields) as FieldName[];
		if (!shouldStoreDraftRef.current || names.length === 0) return;
		drafts.set(key, new Map(names.map((name) => [name, getValues(name)])));
	});
	useEffect(() => {
		restoreDraft();
		return () => storeDraft();
	}, []);

	return () => {
		shouldStoreDraftRef.current = false;
	};
}

import type { ArtistSort } from "@cratewell/state/library/artists";
import type { SongSort } from "@cratewell/state/library/songs";
import { useTranslation } from "react-i18next";
import type { GestureResponderEvent } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "~/actions/action";
import { openMenu } from "~/components/menu";
import { Icon } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { Touchable } from "~/primitives/touchable";
import { RADII, SIZES } from "~/theme/tokens";

export interface SortOrder<Sort> {
	sort: Sort;
	isReversed: boolean;
}

export interface SortControlProps<Sort> {
	order: SortOrder<Sort>;
	onChange(order: SortOrder<Sort>): void;
}

function createChoice(
	label: string,
	isChecked: boolean,
	run: () => void,
): Action {
	return {
		label,
		isChecked,
		run,
		icon: isChecked ? "checked" : "unchecked",
		isIconFilled: isChecked,
	};
}

export function SortButton<Sort extends SongSort | ArtistSort>({
	sorts,
	order,
	onChange,
}: SortControlProps<Sort> & { sorts: readonly Sort[] }) {
	const { t } = useTranslation();
	const getSortName = (sort: SongSort | ArtistSort) =>
		t(`library.sort.${sort}`);

	function openSortMenu(event: GestureResponderEvent) {
		const sortChoices = sorts.map((sort) =>
			createChoice(getSortName(sort), sort === order.sort, () =>
				onChange({ sort, isReversed: false }),
			),
		);
		const reverseChoice = createChoice(
			t("library.sort.reverse"),
			order.isReversed,
			() => onChange({ ...order, isReversed: !order.isReversed }),
		);
		openMenu(
			{
				title: t("library.sort.menu"),
				groups: [sortChoices, [reverseChoice]],
			},
			event,
		);
	}

	return (
		<Touchable
			label={t("library.sort.button", { name: getSortName(order.sort) })}
			onPress={openSortMenu}
			style={styles.button}
		>
			<Text variant="label">{getSortName(order.sort)}</Text>
			<Icon
				name={order.isReversed ? "chevronUp" : "chevronDown"}
				size={14}
			/>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: SIZES.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 10,
		borderRadius: RADII.base,
	},
});

import seedrandom from "seedrandom";

export function createRandom(seed: string) {
	const getFraction = seedrandom(seed);
	return {
		getNumber: (minimum: number, maximum: number) =>
			minimum + getFraction() * (maximum - minimum),
		pickItem: <Item>(items: Item[]) =>
			getCyclicItem(items, Math.floor(getFraction() * items.length)),
	};
}

export type Random = ReturnType<typeof createRandom>;

/** Returns the item at `index`, wrapping around in both directions. */
export function getCyclicItem<Item>(items: Item[], index: number): Item {
	const item = items.at(index % items.length);
	if (item === undefined) throw new RangeError("items must not be empty");
	return item;
}

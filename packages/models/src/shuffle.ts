/** Returns a uniformly shuffled copy (inside-out Fisher-Yates). */
export function shuffleItems<Item>(
	items: readonly Item[],
	getRandom: () => number = Math.random,
): Item[] {
	const shuffled: Item[] = [];
	items.forEach((item, index) => {
		const targetIndex = Math.floor(getRandom() * (index + 1));
		shuffled.push(shuffled[targetIndex] ?? item);
		shuffled[targetIndex] = item;
	});
	return shuffled;
}

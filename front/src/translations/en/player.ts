export const player = {
	play: "Play",
	shuffle: "Shuffle",
	playNext: "Play next",
	addToQueue: "Add to queue",
	addedNext_one: "Playing next",
	addedNext_other: "{{count, number}} songs playing next",
	addedLast_one: "Added to queue",
	addedLast_other: "{{count, number}} songs added to queue",
} as const;

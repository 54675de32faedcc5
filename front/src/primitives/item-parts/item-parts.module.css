.view,
.touchable {
	display: flex;
	flex-direction: column;
	flex-shrink: 0;
	align-items: stretch;
	box-sizing: border-box;
	min-width: 0;
}

.touchable {
	margin: 0;
	padding: 0;
	border: 0;
	background: none;
	text-decoration: none;
	cursor: pointer;
	touch-action: manipulation;
	/* A long press opens the app's menu, and Shift-click selects rows. */
	-webkit-touch-callout: none;
	-webkit-user-select: none;
	user-select: none;
}

/* Browsers drop a click whose pressed element is replaced before the release, as a cover can be. */
.touchable > * {
	pointer-events: none;
}

.touchable:active {
	opacity: 0.6;
}

/* On a touch screen, :hover stays on after a tap. */
@media (hover: hover) {
	/* Unistyles publishes the theme as CSS variables. */
	.highlight:hover {
		background-color: var(--colors-fill);
	}
}

.text {
	margin: 0;
	min-width: 0;
	max-width: 100%;
	/* Unlike `hidden`, it makes no scroll container for each line. */
	overflow: clip;
	text-overflow: ellipsis;
	white-space: nowrap;
}

.dots {
	width: 18px;
	height: 6px;
	background:
		radial-gradient(
			circle,
			transparent 0.7px,
			currentColor 1.3px 2px,
			transparent 2.6px
		)
		0 0 / 6px 6px;
	color: var(--colors-secondary);
}

@media (forced-colors: active) {
	.dots {
		color: ButtonText;
		forced-color-adjust: none;
	}
}

import { createRandom, getCyclicItem } from "../random";
import { defineGradient, drawBackground, drawRepeated } from "./svg";

function drawLeaf(
	x: number,
	y: number,
	angle: number,
	length: number,
	width: number,
): string {
	return `<path transform="translate(${x} ${y}) rotate(${angle})" d="M0 0Q${length * 0.4} ${-width} ${length} 0Q${length * 0.4} ${width} 0 0"/>`;
}

function drawWave(getY: (x: number) => number): string {
	return `<polyline fill="none" points="${drawRepeated(201, (index) => `${index * 5},${getY(index * 5)} `)}"/>`;
}

/** 1960s bossa nova: cut-paper fruit. */
export function drawCafeTangerina(): string {
	const drawFruit = (
		x: number,
		y: number,
		radius: number,
		angle: number,
		fill: string,
	) =>
		`<g transform="translate(${x} ${y}) rotate(${angle})">
			<ellipse rx="${radius}" ry="${radius * 0.92}" fill="${fill}"/>
			<g fill="#0f5a45">${drawLeaf(0, -radius * 0.75, -28, radius * 1.25, radius * 0.5)}</g>
			<g fill="#2f8a58">${drawLeaf(0, -radius * 0.75, -140, radius, radius * 0.42)}</g>
			${drawRepeated(9, (index) => `<circle cx="${radius * (0.42 + 0.09 * Math.sqrt(index) * Math.cos(index * 2.4))}" cy="${radius * (0.36 + 0.09 * Math.sqrt(index) * Math.sin(index * 2.4))}" r="4.5" fill="#fff0d6"/>`)}
		</g>`;
	const segments = drawRepeated(
		10,
		(index) =>
			`<path transform="rotate(${index * 36})" d="M0 -20L-27 -108Q0 -124 27 -108z"/>`,
	);
	return `${drawBackground("#f9bfc0")}
		${drawFruit(230, 350, 175, -14, "#f2601c")}${drawFruit(770, 270, 145, 12, "#f98e1b")}${drawFruit(535, 540, 135, 8, "#e8431d")}
		<g transform="translate(815 610)" fill="#f98e1b"><circle r="134" fill="#fff0d6" stroke="#f2601c" stroke-width="14"/>${segments}</g>
		<g font-family="Noto Serif Display" font-weight="bold" font-style="italic" font-size="164" letter-spacing="-4" fill="#0f5a45">
			<text x="44" y="750">Café</text><text x="44" y="892">Tangerina</text>
		</g>
		<text x="58" y="966" font-family="URW Gothic" font-weight="600" font-size="25" letter-spacing="6" fill="#b92e12">FIVE BOSSAS FOR A SLOW AFTERNOON</text>`;
}

/** 1980s resort airbrush: an empty pool at noon. */
export function drawOffSeason(): string {
	const ripples = drawRepeated(9, (row) =>
		drawWave(
			(x) =>
				752 +
				row * 14 +
				row * row * 2 +
				(2 + row) * Math.sin(x / (22 + row * 5) + row * 2) +
				3 * Math.sin(x / 71),
		),
	);
	const canopy = drawRepeated(6, (index) => {
		const left = -150 + index * 50;
		return `<path d="M0 -84Q${left * 0.8} -70 ${left} 0q25 20 50 0Q${(left + 50) * 0.8} -70 0 -84" fill="${getCyclicItem(["#ffd23c", "#fffaf0"], index)}"/>`;
	});
	return `${defineGradient("sky", ["#06249a", "#0d55d6", "#8fd3f7", "#8fd3f7"])}
		${defineGradient("water", ["#2fd0dc", "#0780cf"])}
		${drawBackground("url(#sky)")}
		<rect y="612" width="1000" height="60" fill="#0a3fa8"/>
		<path d="M540 670V370H1000V670H850V530a75 75 0 0 0-150 0V670z" fill="#ff9c9a"/>
		<path d="M540 670V370l-44 26V670zM850 670V530a75 75 0 0 0-86-74a75 75 0 0 1 64 74V670z" fill="#dc6785"/>
		<rect y="660" width="1000" height="70" fill="#fff4e4"/>
		<rect y="724" width="1000" height="276" fill="url(#water)"/>
		<path d="M496 724h204v190H496zM850 724h150v190H850z" fill="#ffc2c8" opacity=".3"/>
		<rect y="724" width="1000" height="14" fill="#0b8fbd"/>
		<g stroke="#e2ffff" stroke-width="3" opacity=".6">${ripples}</g>
		<ellipse cx="210" cy="694" rx="130" ry="12" fill="#b7bfe2"/>
		<g transform="translate(230 500) rotate(-7)"><path d="M0 -98V196" stroke="#fffaf0" stroke-width="7"/>${canopy}</g>
		<path d="M590 700v-36a22 22 0 0 1 44 0V810M650 700v-36a22 22 0 0 1 44 0V810M634 752h60M634 786h60" fill="none" stroke="#123a94" stroke-width="7" stroke-linecap="round"/>
		<text x="60" y="172" font-family="URW Gothic" font-size="131" letter-spacing="8" fill="white">LIDO SIGNAL</text>
		<text transform="translate(66 306) rotate(-4)" font-family="Z003" font-size="124" fill="#ffd23c">Off Season</text>`;
}

function drawFern(length: number, curl: number): string {
	let [x, y, angle] = [0, 0, -90];
	return drawRepeated(24, (index) => {
		const scale = 1 - index / 25;
		const step = (length / 19) * (0.4 + scale * 0.75);
		const leafLength = length * 0.2 * scale + 6;
		const segment =
			drawLeaf(x, y, angle, step * 1.8, 4) +
			drawLeaf(x, y, angle - 64, leafLength, step * 0.62) +
			drawLeaf(x, y, angle + 64, leafLength, step * 0.62);
		x += step * Math.cos((angle * Math.PI) / 180);
		y += step * Math.sin((angle * Math.PI) / 180);
		angle += curl;
		return segment;
	});
}

/** 2000s folk: a block print of ferns. */
export function drawUnderstory(): string {
	const random = createRandom("understory");
	const drawFan = (
		count: number,
		spread: number,
		length: number,
		fill: string,
	) =>
		drawRepeated(count, (index) => {
			const offset = index - (count - 1) / 2;
			return `<g fill="${fill}" transform="translate(${500 + offset * spread} 1010) rotate(${offset * 9})">${drawFern(length * (1 - Math.abs(offset) * 0.08), offset * 0.9 + random.getNumber(-0.5, 0.5))}</g>`;
		});
	const fireflies = drawRepeated(
		30,
		() =>
			`<circle cx="${random.getNumber(40, 960)}" cy="${random.getNumber(320, 640)}" r="${random.getNumber(1.5, 5)}" fill="#eac665"/>`,
	);
	return `${drawBackground("#10301f")}
		${drawFan(6, 120, 720, "#235536")}${fireflies}${drawFan(4, 190, 640, "#5a944f")}${drawFan(1, 0, 650, "#ecdfa9")}
		<g font-family="P052" text-anchor="middle">
			<text x="506" y="112" font-size="40" letter-spacing="13" fill="#eac665">MOSS &amp; THIMBLE</text>
			<text x="500" y="256" font-size="156" font-style="italic" fill="#f5eed3">Understory</text>
		</g>`;
}

/** 2010s ambient: a pale sun over depth contours. */
export function drawTideTables(): string {
	const contours = drawRepeated(30, (row) =>
		drawWave(
			(x) =>
				566 +
				row * 7 +
				row * row * 0.33 +
				row * 1.3 * Math.sin(x / 150 + row * 0.22) +
				row * 0.45 * Math.sin(x / 61 - row * 0.3),
		),
	);
	return `${defineGradient("haze", ["#b9d6d2", "#e6e8db", "#f8d5b8"])}
		${defineGradient("sea", ["#7fb2b0", "#2b7280", "#103c50"])}
		<rect width="1000" height="560" fill="url(#haze)"/>
		<circle cx="690" cy="492" r="124" fill="#f0785a"/>
		<rect y="560" width="1000" height="440" fill="url(#sea)"/>
		<g stroke="#f3ecdc" stroke-width="1.8" opacity=".8">${contours}</g>
		<g fill="#123f50">
			<text x="68" y="150" font-family="Noto Serif Display" font-size="100" letter-spacing="-1">Tide Tables</text>
			<text x="72" y="212" font-family="Noto Sans" font-size="29" letter-spacing="12">SLOW CARTOGRAPHY</text>
		</g>`;
}

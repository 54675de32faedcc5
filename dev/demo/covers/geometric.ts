import { createRandom, getCyclicItem } from "../random";
import { defineGradient, drawBackground, drawRepeated } from "./svg";

/** Early 1960s jazz: condensed capitals over lit tram windows and their reflections. */
export function drawLastTramHome(): string {
	const random = createRandom("tram");
	const windows = drawRepeated(7, (index) => {
		const x = 56 + index * 140;
		const fill = index === 4 ? "#f6b21b" : "#1e8fb3";
		const reflections = drawRepeated(
			9,
			(row) =>
				`<rect x="${x + random.getNumber(-12, 12) + row * 4}" y="${812 + row * 27}" width="${116 - row * 9}" height="${15 - row}" opacity="${0.75 - row * 0.06}"/>`,
		);
		return `<g fill="${fill}"><path d="M${x} 790V630h116V790zM${x} 618v-22q0-26 26-26h64q26 0 26 26v22z"/>${reflections}</g>`;
	});
	return `${drawBackground("#0e1519")}
		<g transform="translate(0 50) skewY(-6)">${windows}</g>
		<g font-family="Nimbus Sans Narrow" font-weight="bold" fill="#f2ead6">
			<text x="46" y="270" font-size="198" letter-spacing="-5">LAST TRAM</text>
			<text x="46" y="450" font-size="198" letter-spacing="-5" fill="#f6b21b">HOME</text>
			<g font-size="58"><text x="568" y="346">THE</text><text x="568" y="398">HALFMOON</text><text x="568" y="450">QUARTET</text></g>
			<g font-size="26" letter-spacing="5" fill="#1e8fb3"><text x="58" y="80">HIGH FIDELITY</text><text x="944" y="80" text-anchor="end">OWL CAR 4107</text></g>
		</g>`;
}

/** 1970s soul: a striped road that bends toward the sun. */
export function drawLongWayWest(): string {
	const colors = ["#f3b229", "#ec8420", "#d9531e", "#a5301f", "#55261a"];
	const stripes = colors.map((color, index) => {
		const radius = 340 - index * 62;
		return `<path d="M0 ${660 + index * 62}H570a${radius} ${radius} 0 0 1 ${radius} ${radius}" fill="none" stroke="${color}" stroke-width="63"/>`;
	});
	const rays = drawRepeated(
		13,
		(index) =>
			`<path d="M-8 -168L0 -232L8 -168z" transform="rotate(${index * 14 - 84})"/>`,
	);
	return `${drawBackground("#f7e3b5")}
		<g transform="translate(290 630)" fill="#d9531e"><circle r="148"/>${rays}</g>
		${stripes.join("")}
		<g font-family="URW Bookman" font-weight="600" text-anchor="end">
			<text x="936" y="104" font-size="42" letter-spacing="9" fill="#a5301f">MARIGOLD TRANSIT</text>
			<g font-style="italic" font-size="176" letter-spacing="-7" fill="#55261a"><text x="930" y="270">Long Way</text><text x="930" y="440">West</text></g>
		</g>`;
}

/** Swiss modernism: a floor plan of nine rooms, each with the arc of its door. */
export function drawSmallRooms(): string {
	const rotations = [0, 90, 90, 270, 180, 0, 0, 270, 180];
	const fills = [
		"#f5efe4",
		"#f5efe4",
		"#1a1414",
		"#1a1414",
		"#f5efe4",
		"#f59a86",
		"#f59a86",
		"#f5efe4",
		"#f5efe4",
	];
	const rooms = drawRepeated(
		9,
		(index) =>
			`<g transform="translate(${390 + (index % 3) * 220} ${390 + Math.floor(index / 3) * 220}) rotate(${getCyclicItem(rotations, index)})">
			<path d="M106 106H-106A212 212 0 0 1 106 -106z" fill="${getCyclicItem(fills, index)}"/>
		</g>`,
	);
	return `${drawBackground("#d8281c")}${rooms}
		<g font-family="Nimbus Sans" font-weight="bold" fill="#f5efe4">
			<g font-size="96" letter-spacing="-4"><text x="58" y="128">waltzes for</text><text x="58" y="218">small rooms</text></g>
			<g font-size="34" letter-spacing="-1"><text x="60" y="896">ensemble</text><text x="60" y="934">nordfenster</text></g>
			<text x="936" y="82" font-size="30" text-anchor="end" fill="#1a1414">books I + II</text>
		</g>`;
}

/** Present-day electronic: a halftone ring in fluorescent ink. */
export function drawAfterimage(): string {
	const dots = drawRepeated(1100, (index) => {
		const goldenAngle = Math.PI * (3 - Math.sqrt(5));
		const distance = 13 * Math.sqrt(index);
		const radius = 13 * Math.exp(-(((distance - 255) / 125) ** 2));
		return `<circle cx="${500 + distance * Math.cos(index * goldenAngle)}" cy="${470 + distance * Math.sin(index * goldenAngle)}" r="${radius}"/>`;
	});
	return `${defineGradient("night", ["#16062e", "#3d0f72"])}
		${defineGradient("ink", ["#fff3a0", "#ffb057", "#ff3d9a", "#8d6bff", "#4fd8ff"])}
		${drawBackground("url(#night)")}
		<mask id="dots"><g fill="white">${dots}</g></mask>
		<g mask="url(#dots)">${drawBackground("url(#ink)")}</g>
		<g font-family="Noto Sans Mono" font-size="44" letter-spacing="4" fill="#f6e9ff">
			<text x="56" y="944" font-weight="bold">LIDO SIGNAL</text><text x="948" y="944" text-anchor="end">afterimage</text>
		</g>`;
}

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

const MIN_TARGET_SIZE = 48;
const EMPTY_SCRIPT = ";";
const CONTROL_SELECTOR =
	"a, button, input, textarea, [role=menuitem], [role=slider], [aria-checked]";

async function findAxeViolations(page: Page) {
	// Loading axe takes longer than most audits, so each document loads it once.
	const isAxeLoaded = await page.evaluate(() => "axe" in window);
	const axeSource = isAxeLoaded ? EMPTY_SCRIPT : undefined;
	const { violations } = await new AxeBuilder({ page, axeSource })
		// The app has no frames, so axe needs no second page to merge their results.
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Measures the elements that match `selector`, without those of covered screens. */
function measureElements(page: Page, selector: string) {
	return page.locator(selector).evaluateAll((elements) =>
		elements
			.filter(
				(element) =>
					element.checkVisibility() &&
					!element.closest("[inert], [aria-hidden=true]"),
			)
			.map((element) => {
				const { width, height, left, right } =
					element.getBoundingClientRect();
				return {
					name: element.ariaLabel ?? element.textContent,
					width: Math.round(width),
					height: Math.round(height),
					overflow: Math.round(Math.max(-left, right - innerWidth)),
				};
			}),
	);
}

async function findSmallTargets(page: Page) {
	return (await measureElements(page, CONTROL_SELECTOR))
		.filter(
			({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
		)
		.map(({ name, width, height }) => `"${name}" is ${width}x${height} px`);
}

async function findHorizontalOverflow(page: Page) {
	// react-native-web gives every text a `dir`.
	return (await measureElements(page, `${CONTROL_SELECTOR}, [dir]`))
		.filter(({ overflow }) => overflow > 0)
		.map(({ name, overflow }) => `"${name}" overflows by ${overflow} px`);
}

/** Checks the whole page once `content` is on screen and has stopped moving. */
export async function auditScreen(content: Locator) {
	const page = content.page();
	await content.hover({ trial: true });
	const problems = [
		...(await findAxeViolations(page)),
		...(await findSmallTargets(page)),
		...(await findHorizontalOverflow(page)),
	];
	expect.soft(problems, `The screen with ${content}`).toEqual([]);
}

export async function openAndAudit(opener: Locator, content: Locator) {
	await opener.click();
	await auditScreen(content);
}

/** Opens a sheet, checks it and closes it. */
export async function auditSheet(opener: Locator) {
	const page = opener.page();
	const sheet = page.getByRole("dialog");
	await openAndAudit(opener, sheet.locator(CONTROL_SELECTOR).first());
	await page.keyboard.press("Escape");
	await expect(sheet).toBeHidden();
}

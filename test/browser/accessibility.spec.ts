import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { test } from "./support/backup";
import { expect } from "./support/fixtures";
import { TOUR_SECTIONS } from "./tour/sections";
import { Tour } from "./tour/Tour";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = "input, [role=button], [role=checkbox], [role=radio], [role=switch]";
const WCAG_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const AXE_SOURCE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** The rules include accessible names and text contrast. */
async function findAxeViolations(page: Page) {
	if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(AXE_SOURCE);
	return page.evaluate(async (tags) => {
		const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ["violations"] });
		return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
	}, WCAG_AA_TAGS);
}

/** Describes the reachable controls, and the other elements that respond to a press. */
function describeControls(page: Page) {
	return page.locator(`${CONTROL_SELECTOR}, [tabindex="0"]`).evaluateAll(
		(elements: HTMLElement[], controlSelector) =>
			elements
				.filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
				.map((element) => ({
					name: element.ariaLabel ?? element.textContent,
					hasRole: element.matches(controlSelector),
					isPressable: getComputedStyle(element).cursor === "pointer",
					size: Math.min(element.offsetWidth, element.offsetHeight),
				}))
				.filter(({ hasRole, isPressable }) => hasRole || isPressable),
		CONTROL_SELECTOR,
	);
}

async function expectAccessibleState(page: Page, stateName: string) {
	const controls = await describeControls(page);
	const problems = {
		axeViolations: await findAxeViolations(page),
		controlsWithoutRole: controls.filter(({ hasRole }) => !hasRole),
		smallTargets: controls.filter(({ size }) => size < MIN_TARGET_SIZE),
	};
	expect.soft(controls, stateName).not.toEqual([]);
	expect
		.soft(problems, stateName)
		.toEqual({ axeViolations: [], controlsWithoutRole: [], smallTargets: [] });
}

for (const [sectionName, visitSection] of Object.entries(TOUR_SECTIONS)) {
	test(`each state of the ${sectionName} section is accessible`, async ({ page, backend }) => {
		const onState = (stateName: string) => expectAccessibleState(page, stateName);
		await visitSection(new Tour({ page, backend, language: "en", onState }));
	});
}

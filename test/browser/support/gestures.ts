import type { Locator, Page } from "@playwright/test";

/** Moves one finger for each pair of x coordinates along the line at `y`. */
export async function dragFingers(
	page: Page,
	y: number,
	...ranges: [startX: number, endX: number][]
) {
	const session = await page.context().newCDPSession(page);
	const stepCount = 10;
	for (let step = 0; step <= stepCount; step++) {
		await session.send("Input.dispatchTouchEvent", {
			type: step === 0 ? "touchStart" : "touchMove",
			touchPoints: ranges.map(([startX, endX], id) => ({
				id,
				x: startX + ((endX - startX) * step) / stepCount,
				y,
			})),
		});
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Presses twice before the app renders, as a double tap does during a screen transition. */
export function pressTwice(button: Locator) {
	return button.evaluate((element: HTMLElement) => {
		element.click();
		element.click();
	});
}

import assert from "node:assert/strict";
import { expect, type Locator, type Page } from "@playwright/test";

/** Moves one finger for each pair of x coordinates along the line at `y`. */
export async function dragFingers(
	page: Page,
	y: number,
	...ranges: [startX: number, endX: number][]
) {
	const session = await page.context().newCDPSession(page);
	const stepCount = 6;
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

/** Presses `button`, and returns a point that it shares with `nextButton`, which then appears. */
export async function findOverlap(button: Locator, nextButton: Locator) {
	await button.hover();
	const first = await button.evaluate((element) => element.getBoundingClientRect());
	await button.click();
	const second = await nextButton.evaluate((element) => element.getBoundingClientRect());
	const [left, right] = [Math.max(first.left, second.left), Math.min(first.right, second.right)];
	const [top, bottom] = [Math.max(first.top, second.top), Math.min(first.bottom, second.bottom)];
	assert(left < right && top < bottom, "The two buttons do not overlap");
	return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/**
 * Taps `button` at `point`, or at its center, and then whatever is there after the interval of a
 * double tap. The page times the interval, so a loaded machine cannot stretch it past other timers.
 */
export async function doubleTapAt(button: Locator, point?: { x: number; y: number }) {
	await button.click({ trial: true });
	await button.evaluate(async (element, tapPoint) => {
		const { left, top, width, height } = element.getBoundingClientRect();
		const { x: clientX, y: clientY } = tapPoint ?? { x: left + width / 2, y: top + height / 2 };
		const createTap = () => new MouseEvent("click", { bubbles: true, clientX, clientY });
		const interval = new Promise((resolve) => setTimeout(resolve, 400));
		element.dispatchEvent(createTap());
		await interval;
		document.elementFromPoint(clientX, clientY).dispatchEvent(createTap());
	}, point);
}

/** Presses an item of a sortable grid and keeps the mouse button down. */
export async function pressSortableItem(item: Locator) {
	// The grid ignores a touch until it has measured its items and positioned their wrappers.
	await expect
		.poll(() =>
			item
				.locator("xpath=ancestor::*[position() <= 4]")
				.evaluateAll((wrappers) => wrappers.map((wrapper) => getComputedStyle(wrapper).position)),
		)
		.toContain("absolute");
	await item.hover();
	await item.page().mouse.down();
}

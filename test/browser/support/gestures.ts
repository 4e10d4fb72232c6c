import assert from "node:assert/strict";
import { expect, type Locator, type Page } from "@playwright/test";
import { getItem } from "./app";

const STEPS_PER_SEGMENT = 6;
const STEP_SECONDS = 0.016;

function interpolatePath(waypoints: number[]) {
	const positions = [waypoints[0]];
	for (const [index, end] of waypoints.slice(1).entries()) {
		const start = waypoints[index];
		for (let step = 1; step <= STEPS_PER_SEGMENT; step++)
			positions.push(start + ((end - start) * step) / STEPS_PER_SEGMENT);
	}
	return positions;
}

/** Moves one finger through each list of x coordinates, along the line at `y`. */
export async function dragFingers(page: Page, y: number, ...waypointLists: number[][]) {
	const session = await page.context().newCDPSession(page);
	const paths = waypointLists.map(interpolatePath);
	// Gesture Handler fits a curve to these times. Irregular ones can reverse the release velocity.
	let timestamp = Date.now() / 1000;
	for (const step of paths[0].keys()) {
		await session.send("Input.dispatchTouchEvent", {
			type: step === 0 ? "touchStart" : "touchMove",
			touchPoints: paths.map((path, id) => ({ id, x: path[step], y })),
			timestamp,
		});
		timestamp += STEP_SECONDS;
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp });
}

export async function swipeRow(page: Page, name: string) {
	await getItem(page, name).hover();
	const { x, y, width, height } = await getItem(page, name).evaluate((row) =>
		row.getBoundingClientRect(),
	);
	await dragFingers(page, y + height / 2, [x + width - 10, x + width - 210]);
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

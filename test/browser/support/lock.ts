import { randomBytes } from "node:crypto";
import type { Page } from "@playwright/test";
import { createCodeHash } from "@/services/lock/codeHash";
import { pressButtons, seedLocalStorage } from "./app";
import { launchApp, preventReuse } from "./pageReuse";

export const CODE = "2580";
export const WRONG_CODE = "1111";
export const SECRET_KEY = "secret.privacyCode";

export function getLockTitle(page: Page) {
	return page.getByRole("heading", { name: "Enter your code" });
}

export function enterCode(page: Page, code = CODE) {
	return pressButtons(page, ...code);
}

export async function enterWrongCodes(page: Page, count: number) {
	for (let index = 0; index < count; index++) {
		await enterCode(page, WRONG_CODE);
		await page.getByRole("img", { name: "0 digits entered" }).waitFor();
	}
}

export function enterNewCode(page: Page, code: string) {
	return pressButtons(page, ...code, "Confirm", ...code, "Confirm");
}

/** Stores `CODE`, launches the app with `query`, and waits for the lock. */
export async function openLockedApp(page: Page, query = "") {
	const secret = JSON.stringify(createCodeHash(CODE, randomBytes));
	await seedLocalStorage(page, { [SECRET_KEY]: secret, "settings\\codeEnabled": "true" });
	await launchApp(page, query);
	await getLockTitle(page).waitFor();
}

/** Ends on Home, with `CODE` set. */
export async function openUnlockedApp(page: Page, query = "") {
	await openLockedApp(page, query);
	await enterCode(page);
}

export function setForeground(page: Page, isInForeground: boolean) {
	preventReuse(page);
	return page.evaluate(
		(value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true });
			document.dispatchEvent(new Event("visibilitychange"));
		},
		isInForeground ? "visible" : "hidden",
	);
}

/** Moves the wall clock alone, as device sleep or the user does. */
export function shiftWallClock(page: Page, offsetSeconds: number) {
	preventReuse(page);
	return page.evaluate((offsetMs) => {
		const getTime = Date.now;
		Date.now = () => getTime() + offsetMs;
	}, offsetSeconds * 1000);
}

export async function simulateBackground(page: Page, durationSeconds: number) {
	await setForeground(page, false);
	await shiftWallClock(page, durationSeconds);
	await setForeground(page, true);
}

/** From the reset form, confirms the reset. */
export async function confirmReset(page: Page) {
	await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
	await pressButtons(page, "Delete everything");
}

/** From Home, sets the code. Ends in Settings. */
export async function setCode(page: Page) {
	await pressButtons(page, "Settings", "Privacy code", "Set code");
	await enterNewCode(page, CODE);
	await page.getByText("Code set").waitFor();
}

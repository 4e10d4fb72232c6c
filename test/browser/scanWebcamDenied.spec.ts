import { getButton, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openScanner } from "./support/scan";

test.use({ webcamPermission: "deny" });

test("a permission that expo-camera is refused shows the explanation", async ({ page }) => {
	await openApp(page);
	await openScanner(page);

	await expect(getButton(page, "Open settings")).toBeVisible();
});

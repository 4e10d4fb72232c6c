import { getItem, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { unloadApp } from "./support/pageReuse";
import { openScanner, saveScan, scanPages } from "./support/scan";

test("expo-camera scans from a video device and contacts no other origin", async ({
	page,
	context,
	appUrl,
}) => {
	await unloadApp(page);
	const requestedUrls: string[] = [];
	context.on("request", (request) => requestedUrls.push(request.url()));
	await openApp(page);
	await openScanner(page);
	await expect(page.locator("video")).toBeVisible();
	await scanPages(page, 2);
	await saveScan(page, { name: "Lease" });

	await expect(getItem(page, "Lease")).toHaveAccessibleName(/^Lease, 2 pages/);
	expect(requestedUrls.filter((url) => url.startsWith("http") && !url.startsWith(appUrl))).toEqual(
		[],
	);
});

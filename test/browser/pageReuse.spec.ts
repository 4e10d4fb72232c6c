import { getButton, listStoredFiles, openApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { openLibrary } from "./support/library";
import { setCode } from "./support/lock";
import { tryResetPage } from "./support/pageReuse";

test("a launch after a reset finds no code and no document", async ({ page }) => {
	await openLibrary(page, "Business/Lease");
	await setCode(page);
	expect(await tryResetPage(page)).toBe(true);
	await openApp(page);

	await expect(getButton(page, "Business, 0 documents")).toBeVisible();
	expect(await listStoredFiles(page, "data")).toEqual([]);
});

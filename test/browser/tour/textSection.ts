import { openItems } from "../support/app";
import { unloadApp } from "../support/pageReuse";
import type { Tour } from "./Tour";

export async function visitText(tour: Tour) {
	const { page, t } = tour;
	const documents = [
		{ path: "Business/Deposit slip" },
		{ path: "Financial/Deposits/Scan 2026-03-14 10.41", pageCount: 3 },
	];
	// Tests start with reading switched off.
	await unloadApp(page);
	await page.evaluate(() => localStorage.removeItem("settings\\text"));
	await tour.openApp(`documents=${encodeURIComponent(JSON.stringify(documents))}`);
	await tour.pressButtons("library.search.label");
	await tour.getField("library.search.label").fill("plumbimg");
	await tour.waitForText("text.search.approximate");
	await tour.reportState("approximate results");
	await tour.getField("library.search.label").fill("deposit");
	await page.getByText("1,410.00").waitFor();
	await tour.reportState("names, folders and page text");
	await openItems(page, "Scan 2026-03-14 10.41");
	await page.getByTestId("highlight").first().waitFor();
	await tour.reportState("find in document");
	await tour.getField("text.find.label").fill("zzz");
	await tour.waitForText("text.find.noMatch");
	await tour.reportState("find without a match");

	await tour.pressButtons("common.back", "common.back", "settings.title");
	const readingSwitch = page.getByRole("switch", { name: t("text.settings.label") });
	await page.getByText(t("text.settings.done", { count: 1 })).scrollIntoViewIfNeeded();
	await tour.reportState("reading setting");
	await readingSwitch.click();
	await tour.reportState("stop reading");
}

import { openApp, writeSetting } from "../support/app";
import { enterCode, SECRET_KEY, WRONG_CODE } from "../support/lock";
import type { Tour } from "./Tour";

export async function visitSettings(tour: Tour) {
	const { page } = tour;
	await openApp(page, "seed=12&backupPort=0");
	await tour.pressButtons("settings.title");
	await tour.reportState("settings without a server");
	await tour.visitSheet("scan.settings.quality", "scan quality");
	await tour.visitSheet("settings.theme", "theme");
	await tour.visitSheet("settings.language", "language");
	await tour.reportState("end of settings");
	await tour.pressButtons("settings.about.title");
	await tour.reportState("about");
	await tour.pressButtons("settings.about.licenses");
	await tour.reportState("licenses");
	await page.getByText("MIT", { exact: true }).first().click();
	await tour.reportState("license text");

	// This generation has no database, although page files exist.
	await writeSetting(page, "databaseGeneration", "2");
	await page.goto("/");
	await tour.waitForText("library.recovery.title");
	await tour.reportState("recovery");
	await tour.visitDialog("common.restore", "confirm recovery");
	await tour.pressButtons("library.recovery.recover");
	await tour.waitForText("library.recovery.recovered", { count: 12 });
	await tour.reportState("recovered");
}

async function enterWrongCode(tour: Tour) {
	await enterCode(tour.page, WRONG_CODE);
	await tour.page.getByRole("img", { name: tour.t("lock.enteredDigits", { count: 0 }) }).waitFor();
}

export async function visitLock(tour: Tour) {
	const { page } = tour;
	await tour.openApp("seed=3");
	await tour.pressButtons("settings.title", "lock.privacyCode");
	await tour.reportState("code off");
	await tour.pressButtons("lock.set.action");
	await enterCode(page);
	await tour.reportState("new code");
	await tour.pressButtons("lock.confirm");
	await enterCode(page);
	await tour.pressButtons("lock.confirm", "lock.privacyCode");
	await tour.reportState("code on");
	await tour.pressButtons("lock.change.action");
	await tour.reportState("current code");

	await tour.pressButtons("common.back", "common.back", "lock.lockNow");
	await tour.reportState("lock");
	await enterWrongCode(tour);
	await tour.reportState("wrong code");
	for (let index = 0; index < 4; index++) await enterWrongCode(tour);
	await tour.reportState("lockout");
	await tour.pressButtons("lock.forgotCode");
	await tour.waitForText("lock.reset.documentCount", { count: 3 });
	await tour.reportState("reset");
	await page.getByRole("textbox").fill("delete");
	await tour.reportState("reset in lower case");

	await page.evaluate((key) => localStorage.removeItem(key), SECRET_KEY);
	await page.goto("/");
	await tour.waitForText("lock.unreadable.title");
	await tour.reportState("unreadable code");
}

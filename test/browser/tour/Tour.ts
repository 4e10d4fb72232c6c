import type { Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import { type Language, RESOURCES } from "@/i18n/resources";
import type { TestBackend } from "../../support/backend";
import { getButton, openApp } from "../support/app";
import type { TestFile } from "../support/media";

export const LOCALES = { en: "en-GB", fr: "fr-FR" };

/** Names of the maximum length: one that can wrap at spaces and one that cannot. */
export const LONG_NAMES = {
	category: "Residents association and building works",
	unbrokenCategory: "Wohnungseigentuemergemeinschaftsvertrags",
	folder: "Advanced macroeconomics, autumn semester",
	unbrokenFolder: "ECON3021_Macroeconomics_Autumn_Semester1",
	document: "Signed tenancy agreement for 14 Harbour Road with inventory and deposit receipts",
	unbrokenDocument:
		"2026_11_30_Harbour_Road_Tenancy_Agreement_Signed_Final_With_Inventory_Appendix_B",
};

interface TourOptions {
	page: Page;
	language: Language;
	backend: TestBackend;
	/** Called while the page shows the named screen, sheet, dialog or state. */
	onState(stateName: string): Promise<void>;
}

/** Drives the app by translation keys, so that the same steps run in each language. */
export class Tour {
	readonly page: Page;
	readonly t: TFunction;

	constructor(private readonly options: TourOptions) {
		const i18n = createInstance();
		void i18n.init({
			resources: RESOURCES,
			lng: options.language,
			initAsync: false,
			interpolation: { escapeValue: false },
		});
		this.page = options.page;
		this.t = i18n.t;
	}

	openApp(query = "") {
		const backupPort = new URL(this.options.backend.serverUrl).port;
		return openApp(this.page, `${query}&backupPort=${backupPort}`);
	}

	getButton(key: string, values = {}) {
		return getButton(this.page, this.t(key, values));
	}

	getField(key: string) {
		return this.page.getByRole("textbox", { name: this.t(key), exact: true });
	}

	async pressButtons(...keys: string[]) {
		for (const key of keys) await this.getButton(key).click();
	}

	async waitForText(key: string, values = {}) {
		await this.page.getByText(this.t(key, values)).filter({ visible: true }).first().waitFor();
	}

	/** Changes a persisted store. The app reads it at its next launch. */
	updateStore(name: string, changes: object) {
		return this.page.evaluate(
			({ key, changes }) => {
				const stored = JSON.parse(localStorage.getItem(key) ?? "{}");
				localStorage.setItem(
					key,
					JSON.stringify({ ...stored, state: { ...stored.state, ...changes } }),
				);
			},
			{ key: `settings\\${name}`, changes },
		);
	}

	async submitName(name: string) {
		const field = this.getField("library.fields.name");
		await field.fill(name);
		await field.press("Enter");
		await field.waitFor({ state: "detached" });
	}

	/** Presses the button that opens a picker, and picks `files`. */
	async pickFiles(buttonKey: string, files: TestFile[]) {
		const chooser = this.page.waitForEvent("filechooser");
		await this.pressButtons(buttonKey);
		const mimeType = "application/octet-stream";
		await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType })));
	}

	closeSheet() {
		return this.getButton("common.close").click({ position: { x: 5, y: 5 } });
	}

	/** Reports the current state once its text and layout have stopped changing. */
	async reportState(stateName: string) {
		await this.page.evaluate(async (stableFrameCount) => {
			let previousLayout = "";
			for (let frameCount = 0; frameCount < stableFrameCount; frameCount++) {
				await new Promise(requestAnimationFrame);
				const layout = [...document.querySelectorAll("[dir]")]
					.map((text) => [text.textContent, JSON.stringify(text.getBoundingClientRect())])
					.join();
				if (layout !== previousLayout) frameCount = 0;
				previousLayout = layout;
			}
		}, 6);
		await this.options.onState(stateName);
	}

	async visitSheet(buttonKey: string, stateName: string) {
		await this.pressButtons(buttonKey);
		await this.reportState(stateName);
		await this.closeSheet();
	}

	async visitDialog(buttonKey: string, stateName: string) {
		await this.pressButtons(buttonKey);
		await this.reportState(stateName);
		await this.pressButtons("common.cancel");
	}
}

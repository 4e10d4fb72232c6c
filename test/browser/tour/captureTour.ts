import path from "node:path";
import { parseArgs } from "node:util";
import { runInBrowser, setSafeAreaInsets } from "./runInBrowser";
import { FAILURE_SECTIONS, TOUR_SECTIONS } from "./sections";
import { simulateFontScale } from "./simulateFontScale";
import { LOCALES, Tour } from "./Tour";

const SECTIONS = { ...TOUR_SECTIONS, ...FAILURE_SECTIONS };

const DEVICES = {
	small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
	phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
	landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
	tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

const { values: options, positionals: sectionNames } = parseArgs({
	allowPositionals: true,
	options: {
		device: { type: "string", default: "phone" },
		language: { type: "string", default: "en" },
		theme: { type: "string", default: "dark" },
		"font-scale": { type: "string", default: "1" },
		"output-directory": { type: "string", default: "test-results/tour" },
	},
});

function captureSection(sectionName: string) {
	const { viewport, insets } = DEVICES[options.device];
	return runInBrowser(
		{ viewport, locale: LOCALES[options.language], colorScheme: options.theme },
		async (page, backend) => {
			let stateCount = 0;

			async function captureState(stateName: string) {
				const fileName = `${sectionName} ${String(++stateCount).padStart(2, "0")} ${stateName}.png`;
				await page.screenshot({ path: path.join(options["output-directory"], fileName) });
			}

			await setSafeAreaInsets(page, insets);
			await simulateFontScale(page, Number(options["font-scale"]));
			const tour = new Tour({ page, backend, language: options.language, onState: captureState });
			await SECTIONS[sectionName](tour);
		},
	);
}

/** Saves a screenshot of each state in the sections named on the command line, or in all. */
async function captureTour() {
	for (const sectionName of sectionNames.length > 0 ? sectionNames : Object.keys(SECTIONS)) {
		await captureSection(sectionName);
	}
}

void captureTour();

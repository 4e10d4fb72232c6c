import type { Page } from "@playwright/test";

/** Runs in the page. Scales each text by `fontScale`, up to its `maxFontSizeMultiplier`. */
function scaleTextElements(fontScale: number) {
	const scaledClassNames = new WeakMap();
	new MutationObserver(() => {
		for (const element of document.querySelectorAll("[dir=auto], [dir=auto] span")) {
			if (scaledClassNames.get(element) === element.className) continue;
			scaledClassNames.set(element, element.className);
			Object.assign(element.style, { fontSize: "", lineHeight: "" });

			// react-native-web drops the prop, so only the React tree has it.
			let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
			while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
			const scale = Math.min(fontScale, fiber?.memoizedProps.maxFontSizeMultiplier ?? fontScale);

			const { fontSize, lineHeight } = getComputedStyle(element);
			element.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
			element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
		}
	}).observe(document, { childList: true, attributeFilter: ["class"], subtree: true });
}

/** Applies a phone's text size setting, which has no equivalent in a browser. */
export async function simulateFontScale(page: Page, fontScale: number) {
	await page.addInitScript(scaleTextElements, fontScale);
	// `useWindowDimensions` reports a constant `fontScale` on the web.
	await page.route("**/_expo/static/js/**", async (route) => {
		const response = await route.fetch();
		const body = (await response.text()).replaceAll("fontScale:1,", `fontScale:${fontScale},`);
		await route.fulfill({ response, body });
	});
}

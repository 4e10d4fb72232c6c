import type { WindowDevice } from "@/device/window/types";

// On a phone, a view that is hidden from screen readers takes no part in their focus order. A
// browser needs the `inert` attribute for that.
new MutationObserver(() => {
	for (const element of document.querySelectorAll('[inert]:not([aria-hidden="true"])')) {
		element.removeAttribute("inert");
	}
	for (const element of document.querySelectorAll('div[aria-hidden="true"]:not([inert])')) {
		if (element.querySelector("button, input")) element.setAttribute("inert", "");
	}
}).observe(document.body, { subtree: true, childList: true, attributeFilter: ["aria-hidden"] });

// React Navigation would name the tab after the current route.
Object.defineProperty(document, "title", { value: document.title, writable: true });

export const windowDevice: WindowDevice = {
	applyNativeTheme(theme) {
		document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
	},
	// A page cannot detect a screen reader.
	isScreenReaderEnabled: async () => false,
};

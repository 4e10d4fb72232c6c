import { waitForIdle } from "@/device/core/waitForIdle";

function waitForFirstScreen(): Promise<void> {
	return new Promise((resolve) => {
		const observer = new MutationObserver(() => {
			if (!document.querySelector("button")) return;
			observer.disconnect();
			resolve();
		});
		observer.observe(document.body, { childList: true, subtree: true });
	});
}

const launchCompletion = waitForFirstScreen().then(waitForIdle);
let pendingCount = 0;

/**
 * Runs `load` once the first screen shows. A phone has all code in its bundle, whereas a browser
 * must fetch lazily loaded code before it goes offline. `data-preloaded` on the body reports when
 * all loads have ended. A test that stays online sets `skipPreload` in the local storage.
 */
export function preloadAfterLaunch(load: () => Promise<unknown>): void {
	if (localStorage.getItem("skipPreload")) return;
	pendingCount++;
	void launchCompletion
		.then(load)
		.catch(console.warn)
		.finally(() => document.body.toggleAttribute("data-preloaded", --pendingCount === 0));
}

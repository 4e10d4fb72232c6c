import type { SkiaModule } from "@/device/scan/types";

/** The Skia module reads the global CanvasKit when it is imported. */
export async function loadSkia(): Promise<SkiaModule> {
	// Tests set it, to act while pages are not rendered yet.
	if (localStorage.getItem("pauseRendering"))
		await new Promise((resolve) => addEventListener("resumeRendering", resolve, { once: true }));
	const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
	await LoadSkiaWeb({ locateFile: (name) => `/vendor/canvaskit-wasm/bin/full/${name}` });
	return import("@shopify/react-native-skia");
}

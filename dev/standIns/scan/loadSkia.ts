import type { SkiaModule } from "@/device/scan/types";

/** The Skia module reads the global CanvasKit when it is imported. */
export async function loadSkia(): Promise<SkiaModule> {
	const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
	await LoadSkiaWeb({ locateFile: (name) => `/vendor/canvaskit-wasm/bin/full/${name}` });
	return import("@shopify/react-native-skia");
}

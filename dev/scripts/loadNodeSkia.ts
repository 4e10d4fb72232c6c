import * as headlessSkia from "@shopify/react-native-skia/lib/commonjs/headless/index.js";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js";
import type { SkiaApi } from "@/services/scan/imaging/types";

/** Loads react-native-skia's headless build, which runs on CanvasKit without a GPU. */
export async function loadNodeSkia(): Promise<SkiaApi> {
	await LoadSkiaWeb();
	// The CommonJS build has its own copy of the declarations, whose enums are distinct types.
	return { ...headlessSkia, ...headlessSkia.getSkiaExports() } as unknown as SkiaApi;
}

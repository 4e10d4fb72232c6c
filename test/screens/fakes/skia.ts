import { TextDecoder } from "node:util";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";

jest.mock("@shopify/react-native-skia", () => ({
	...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
	Skia: require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(globalThis.CanvasKit),
}));

/** Loads CanvasKit, on which the fake of react-native-skia draws real pixels. */
export async function loadCanvasKit() {
	// CanvasKit creates a UTF-16 decoder as it loads, and Expo's TextDecoder supports only UTF-8.
	const expoTextDecoder = globalThis.TextDecoder;
	globalThis.TextDecoder = TextDecoder;
	await LoadSkiaWeb();
	globalThis.TextDecoder = expoTextDecoder;
}

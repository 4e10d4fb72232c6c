import type * as ReactNativeSkia from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import type { Quad } from "../geometry";

/** The part of the loaded `@shopify/react-native-skia` module that imaging uses. */
export type SkiaApi = Pick<
	typeof ReactNativeSkia,
	| "Skia"
	| "AlphaType"
	| "BlendMode"
	| "ColorType"
	| "FilterMode"
	| "ImageFormat"
	| "MipmapMode"
	| "TileMode"
>;

export type PageLook = "color" | "gray" | "blackWhite" | "original";

export type PageQuality = "small" | "standard" | "high";

/** A quality for a stored page, or one of the two sizes for the screen. */
export type PageOutput = PageQuality | "preview" | "thumbnail";

export type PageEdit = {
	/** Page corners in upright photo pixels, or null to keep the whole photo. */
	corners: Quad | null;
	/** Clockwise rotation in degrees, applied after the crop. */
	rotation: 0 | 90 | 180 | 270;
	look: PageLook;
};

export interface RenderedPage extends Size {
	/** An upright JPEG without the metadata of the photo. */
	bytes: Uint8Array;
}

/** The upright size of a photo, and the corners of its page or null if none was found. */
export interface PhotoAnalysis extends Size {
	corners: Quad | null;
}

import type * as ReactNativeSkia from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import type { Quad } from "../geometry";

/** The part of the loaded `@shopify/react-native-skia` module that imaging uses. */
export type SkiaApi = Pick<
	typeof ReactNativeSkia,
	| "Skia"
	| "AlphaType"
	| "BlendMode"
	| "ClipOp"
	| "ColorType"
	| "FilterMode"
	| "ImageFormat"
	| "MipmapMode"
	| "TileMode"
>;

export type PageLook = "color" | "gray" | "blackWhite" | "original";

export type PageQuality = "small" | "standard" | "high";

/** A quality for a stored page, the size for lists, or the source's resolution. */
export type PageOutput = PageQuality | "thumbnail" | "source";

export interface OutputSettings {
	/** The resolution of an A4 page with as many pixels. A page is never upscaled. */
	dpi: number;
	/** From 0 to 100. */
	jpegQuality: number;
}

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export type OutlineCertainty = "certain" | "doubtful" | "notFound";

export type PageEdit = {
	/** Page corners in upright photo pixels, possibly outside the photo. Null keeps all of it. */
	corners: Quad | null;
	/** Applied after the crop. */
	rotation: Rotation;
	look: PageLook;
};

export interface RenderedPage extends Size {
	/** An upright JPEG without the metadata of the photo. */
	bytes: Uint8Array;
}

/** The upright size of a photo, and its page. Drafts of version 1.0 lack the optional fields. */
export interface PhotoAnalysis extends Size {
	/** Null keeps the whole photo. Corners of a page that runs out of frame lie outside it. */
	corners: Quad | null;
	/** With null `corners`, `certain` means that the page fills the photo. */
	certainty?: OutlineCertainty;
	/** The rotation that makes the page's text upright. */
	rotation?: Rotation;
}

import type { BlendMode, SkCanvas, SkImage, SkPaint } from "@shopify/react-native-skia";
import type { Size } from "../geometry";
import type { RgbaPixels, SkiaApi } from "./types";

interface SkiaObject {
	dispose(): void;
}

/** Owns the Skia objects of one operation. The garbage collector frees them late or never. */
export class SkiaScope {
	private readonly objects = new Set<SkiaObject>();

	constructor(readonly api: SkiaApi) {}

	track<Tracked extends SkiaObject>(object: Tracked): Tracked {
		this.objects.add(object);
		return object;
	}

	/** Disposes of `object` before the scope ends, to lower the peak memory. */
	release(object: SkiaObject): void {
		this.objects.delete(object);
		object.dispose();
	}

	releaseAll(): void {
		for (const object of this.objects) this.release(object);
	}

	createPaint(blendMode: BlendMode): SkPaint {
		const paint = this.track(this.api.Skia.Paint());
		paint.setAntiAlias(false);
		paint.setBlendMode(blendMode);
		return paint;
	}

	/**
	 * Draws an image on a raster surface. A GPU surface draws nothing, without an error, for a
	 * photo above the texture size limit or while iOS has the app in the background.
	 */
	drawImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
		const surface = this.api.Skia.Surface.Make(width, height);
		if (!surface) throw new Error(`Cannot allocate a ${width}x${height} surface`);
		try {
			draw(surface.getCanvas());
			return this.track(surface.makeImageSnapshot());
		} finally {
			surface.dispose();
		}
	}

	readPixels(image: SkImage): RgbaPixels {
		const size = getImageSize(image);
		const data = image.readPixels(0, 0, this.getRgbaInfo(size));
		if (!data) throw new Error(`Cannot read the pixels of a ${size.width}x${size.height} image`);
		return { ...size, data: data as Uint8Array };
	}

	private getRgbaInfo({ width, height }: Size) {
		const { AlphaType, ColorType } = this.api;
		return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
	}
}

export function getImageSize(image: SkImage): Size {
	return { width: image.width(), height: image.height() };
}

import type {
	BlendMode,
	SkCanvas,
	SkData,
	SkImage,
	SkPaint,
	SkShader,
	SkSurface,
} from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import type { RgbaImage } from "../detection/planes";
import type { SkiaApi } from "./types";

interface SkiaObject {
	dispose(): void;
}

/** Owns the Skia objects of one operation. The garbage collector frees them late or never. */
export class SkiaScope {
	private readonly objects = new Set<SkiaObject>();

	constructor(readonly api: SkiaApi) {}

	trackObject<Tracked extends SkiaObject>(object: Tracked): Tracked {
		this.objects.add(object);
		return object;
	}

	/** Disposes of `object` before the scope ends, to lower the peak memory. */
	releaseObject(object: SkiaObject): void {
		this.objects.delete(object);
		object.dispose();
	}

	releaseAll(): void {
		for (const object of this.objects) this.releaseObject(object);
	}

	createPaint(blendMode: BlendMode): SkPaint {
		const paint = this.trackObject(this.api.Skia.Paint());
		paint.setAntiAlias(false);
		paint.setBlendMode(blendMode);
		return paint;
	}

	createShaderPaint(shader: SkShader): SkPaint {
		const paint = this.createPaint(this.api.BlendMode.Src);
		paint.setShader(shader);
		return paint;
	}

	/**
	 * Creates a raster surface. A GPU surface draws nothing, without an error, for a photo above
	 * the texture size limit or while iOS has the app in the background. Keep its contents
	 * opaque: it is premultiplied on phones but not in CanvasKit.
	 */
	createSurface({ width, height }: Size): SkSurface {
		const surface = this.api.Skia.Surface.Make(width, height);
		if (!surface) throw new Error(`Cannot allocate a ${width}x${height} surface`);
		return this.trackObject(surface);
	}

	/** Returns the contents of `surface` and releases it. */
	finishSurface(surface: SkSurface): SkImage {
		const image = this.trackObject(surface.makeImageSnapshot());
		this.releaseObject(surface);
		return image;
	}

	drawImage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
		const surface = this.createSurface(size);
		draw(surface.getCanvas());
		return this.finishSurface(surface);
	}

	createData(bytes: Uint8Array): SkData {
		// The native fromBytes reads the whole ArrayBuffer of a view, so it gets an exact copy.
		return this.trackObject(this.api.Skia.Data.fromBytes(new Uint8Array(bytes)));
	}

	createImage(pixels: RgbaImage): SkImage {
		const data = this.createData(pixels.data);
		const image = this.api.Skia.Image.MakeImage(this.getRgbaInfo(pixels), data, pixels.width * 4);
		if (!image) throw new Error(`Cannot create a ${pixels.width}x${pixels.height} image`);
		return this.trackObject(image);
	}

	/** Reads a rectangle of `size` from the top left of `image`. */
	readPixels(image: SkImage, size: Size = getImageSize(image)): RgbaImage {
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

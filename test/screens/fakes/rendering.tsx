// The native modules that decode images and PDFs.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { PDFDocument } from "pdf-lib/cjs";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import sharp from "sharp";
import { createImage } from "../../support/generatedFiles";
import { DIRECTORIES, defineAsync, IS_IOS, parseFileUri, writeOutputFile } from "./phone";

function createImageRef(pixels: Buffer, { width, height }) {
	let isReleased = false;
	return {
		width,
		height,
		saveAsync: defineAsync(async ({ format, compress }) => {
			assert(!isReleased, "Cannot use a shared object that was already released");
			const quality = Math.round(compress * 100);
			const flattening = format === "jpeg" && { background: IS_IOS ? "white" : "black" };
			const bytes = await sharp(pixels)
				.flatten(flattening)
				.toFormat(format, { quality })
				.toBuffer();
			const uri = writeOutputFile(
				DIRECTORIES.cache,
				`ImageManipulator/${randomUUID()}.${format}`,
				bytes,
			);
			return { uri, width, height };
		}),
		release() {
			isReleased = true;
		},
	};
}

export const ExpoImageManipulator = {
	manipulate(uri: string) {
		let size = {};
		const context = {
			resize(newSize: object) {
				size = newSize;
				return context;
			},
			renderAsync: defineAsync(async () => {
				const { data, info } = await sharp(readFileSync(parseFileUri(uri)))
					.autoOrient()
					.resize({ ...size, fit: "fill" })
					.toBuffer({ resolveWithObject: true });
				return createImageRef(data, info);
			}),
			release: jest.fn(),
		};
		return context;
	},
};

const getPageCount = defineAsync(async (filePath: string) => {
	try {
		return (await PDFDocument.load(new Uint8Array(readFileSync(filePath)))).getPageCount();
	} catch {
		const properties = IS_IOS ? { code: "ENOENT" } : { name: "java.io.IOException" };
		throw Object.assign(new Error(`Unable to read pdf ${filePath}`), properties);
	}
});

export const NativePdfUtil = { getPageCount };

export const RNViewShot = {
	captureRef: defineAsync(async (_viewTag, { result }) => {
		assert.equal(result, "base64");
		return (await createImage()).toString("base64");
	}),
};

/** Calls `onResult` with the page count of the PDF at `filePath`, or with null if it is unreadable. */
function usePageCount(filePath: string, onResult: (pageCount: number | null) => void) {
	const reportResult = useEffectEvent(onResult);
	useEffect(() => {
		getPageCount(filePath).then(
			(pageCount) => reportResult(pageCount),
			() => reportResult(null),
		);
	}, [filePath]);
}

/** The native view of react-native-pdf-light. */
export function PdfView({ source, onPdfLoadComplete, onPdfError }) {
	usePageCount(source, (pageCount) =>
		pageCount
			? onPdfLoadComplete({ nativeEvent: { width: 595, height: 842 } })
			: onPdfError({ nativeEvent: { message: `Failed to open '${source}' for reading.` } }),
	);
	return null;
}

/** The native view of react-native-pdf. */
export function RNPDFPdfView({ path, onChange }) {
	usePageCount(path, (pageCount) => {
		const message = pageCount ? `loadComplete|${pageCount}|595|842|[]` : "error|Load pdf failed.";
		onChange({ nativeEvent: { message } });
	});
	return <View testID="pdfPager" onChange={onChange} />;
}

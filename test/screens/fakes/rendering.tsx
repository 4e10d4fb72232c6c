// The native modules that decode images and PDFs.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import sharp from "sharp";
import { createImage } from "../../support/generatedFiles";
import { DIRECTORIES, defineAsync, IS_IOS, parseFileUri, writeOutputFile } from "./phone";

function createImageRef(pixels: Buffer, { width, height }) {
	let isReleased = false;
	return {
		width,
		height,
		saveAsync: defineAsync(async ({ format, compress = 1 }) => {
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

const getPageSizes = defineAsync(async (filePath: string) => {
	try {
		const pdf = await PDFDocument.load(new Uint8Array(readFileSync(filePath)));
		return pdf.getPages().map((page) => page.getSize());
	} catch (error) {
		const isLocked = error.message.includes("is encrypted");
		if (isLocked && IS_IOS) return [];
		const exceptionName = isLocked ? "java.lang.SecurityException" : "java.io.IOException";
		const properties = IS_IOS ? { code: "ENOENT" } : { name: exceptionName };
		throw Object.assign(new Error(`Unable to read pdf ${filePath}`), properties);
	}
});

const getPageCount = async (filePath: string) => (await getPageSizes(filePath)).length;

export const NativePdfUtil = { getPageCount, getPageSizes };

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

/** The state of the mounted view of react-native-pdf, and the user's gestures on it. */
export let pdfView: {
	pageNumber: number;
	scale: number;
	loadCount: number;
	swipeToPage(pageNumber: number): void;
	doubleTap(): void;
	resize(): void;
};

/** The native view of react-native-pdf. */
export function RNPDFPdfView({ onChange, ...props }) {
	const sendMessage = useEffectEvent((message: string) => onChange({ nativeEvent: { message } }));
	const getProps = useEffectEvent(() => props);

	useEffect(() => {
		pdfView = {
			pageNumber: 1,
			scale: 1,
			loadCount: 0,
			swipeToPage(pageNumber) {
				this.pageNumber = pageNumber;
				sendMessage(`pageChanged|${pageNumber}`);
			},
			doubleTap() {
				const { enableDoubleTapZoom = !IS_IOS, minScale, maxScale } = getProps();
				if (enableDoubleTapZoom) this.scale = (minScale + maxScale) / 2;
			},
			// A view with its own size is resized only by a change of its props.
			resize() {
				const { style, page } = getProps();
				if (IS_IOS && !StyleSheet.flatten(style).width) this.swipeToPage(page);
			},
		};
	}, []);

	useEffect(() => {
		pdfView.pageNumber = props.page;
	}, [props.page]);

	// A change of any prop loads the file again. iOS then also returns to `page`.
	const serializedProps = JSON.stringify(props);
	useEffect(() => {
		const { path, page } = JSON.parse(serializedProps);
		getPageSizes(path).then(
			(sizes) => {
				const { width, height } = sizes.at(IS_IOS ? -1 : 0);
				pdfView.loadCount++;
				sendMessage(`loadComplete|${sizes.length}|${width}|${height}|[]`);
				pdfView.swipeToPage(IS_IOS ? page : pdfView.pageNumber);
			},
			() => sendMessage("error|Load pdf failed."),
		);
	}, [serializedProps]);

	return <View testID="pdfPager" onChange={onChange} />;
}

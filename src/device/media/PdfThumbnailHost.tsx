// react-native-pdf-light draws a page in a view but exports no image, so the view is captured.
import { Mutex } from "async-mutex";
import { writeAsStringAsync } from "expo-file-system/legacy";
import { createRef, type ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { PdfView, type PdfViewProps } from "react-native-pdf-light";
import { captureRef } from "react-native-view-shot";
import { createStore, useStore } from "zustand";
import { getAbsolutePath, getFileUri } from "../core/paths";
import type { PdfPageImageRequest } from "./types";

// The view reports nothing when it is unmounted or the app goes to the background.
const RENDER_TIMEOUT_MS = 5000;
const THUMBNAIL_SIZE = { width: 66, height: 90 };

type PageView = Pick<PdfViewProps, "source" | "page" | "style">;
type RenderRequest = PageView & Pick<PdfViewProps, "onLoadComplete" | "onError">;

const requestStore = createStore<{ request: RenderRequest | null; requestId: number }>(() => ({
	request: null,
	requestId: 0,
}));
const frameRef = createRef<View>();
const mutex = new Mutex();

function captureFrame(): Promise<string> {
	// A base64 result leaves no temporary file behind.
	return captureRef(frameRef, {
		format: "jpg",
		quality: 0.8,
		result: "base64",
		useRenderInContext: true,
	});
}

function renderPage(view: PageView): Promise<string> {
	let timer: ReturnType<typeof setTimeout>;
	return new Promise<string>((resolve, reject) => {
		timer = setTimeout(() => reject(new Error("RENDER_TIMEOUT_MS elapsed")), RENDER_TIMEOUT_MS);
		requestStore.setState({
			requestId: requestStore.getState().requestId + 1,
			request: {
				...view,
				onLoadComplete: () => void captureFrame().then(resolve, reject),
				onError: ({ message }) => reject(new Error(message)),
			},
		});
	}).finally(() => {
		clearTimeout(timer);
		requestStore.setState({ request: null });
	});
}

async function writePage(view: PageView, targetPath: string): Promise<void> {
	const jpegBase64 = await mutex.runExclusive(() => renderPage(view));
	// Decoding a full page in JavaScript would block the thread.
	await writeAsStringAsync(getFileUri(targetPath), jpegBase64, { encoding: "base64" });
}

export function writePdfThumbnail(sourcePath: string, targetPath: string): Promise<void> {
	const source = getAbsolutePath(sourcePath);
	return writePage({ source, page: 0, style: THUMBNAIL_SIZE }, targetPath);
}

export function writePdfPageImage(request: PdfPageImageRequest): Promise<void> {
	const { sourcePath, pageIndex, targetPath, size } = request;
	const style = { width: size.width / PixelRatio.get(), height: size.height / PixelRatio.get() };
	return writePage({ source: getAbsolutePath(sourcePath), page: pageIndex, style }, targetPath);
}

export function PdfThumbnailHost(): ReactElement | null {
	const { request, requestId } = useStore(requestStore);
	if (!request) return null;
	return (
		<View key={requestId} ref={frameRef} aria-hidden collapsable={false} style={styles.frame}>
			<PdfView {...request} resizeMode="contain" />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { position: "absolute" },
});

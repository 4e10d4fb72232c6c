// react-native-pdf-light draws a page in a view but exports no image, so the view is captured.
import { base64 } from "@scure/base";
import { Mutex } from "async-mutex";
import { createRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PdfView, type PdfViewProps } from "react-native-pdf-light";
import { captureRef } from "react-native-view-shot";
import { createStore, useStore } from "zustand";
import { fileSystem } from "../core/fileSystem";
import { getAbsolutePath } from "../core/paths";

// The view reports nothing when it is unmounted or the app goes to the background.
const RENDER_TIMEOUT_MS = 5000;

type RenderRequest = Pick<PdfViewProps, "source" | "onLoadComplete" | "onError">;

const requestStore = createStore<{ request: RenderRequest | null }>(() => ({ request: null }));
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

function renderFirstPage(source: string): Promise<string> {
	let timer: ReturnType<typeof setTimeout>;
	return new Promise<string>((resolve, reject) => {
		timer = setTimeout(() => reject(new Error("RENDER_TIMEOUT_MS elapsed")), RENDER_TIMEOUT_MS);
		requestStore.setState({
			request: {
				source,
				onLoadComplete: () => void captureFrame().then(resolve, reject),
				onError: ({ message }) => reject(new Error(message)),
			},
		});
	}).finally(() => {
		clearTimeout(timer);
		requestStore.setState({ request: null });
	});
}

export async function writePdfThumbnail(sourcePath: string, targetPath: string): Promise<void> {
	const jpegBase64 = await mutex.runExclusive(() => renderFirstPage(getAbsolutePath(sourcePath)));
	await fileSystem.writeFile(targetPath, base64.decode(jpegBase64));
}

export function PdfThumbnailHost(): ReactElement | null {
	const { request } = useStore(requestStore);
	if (!request) return null;
	return (
		<View key={request.source} ref={frameRef} aria-hidden collapsable={false} style={styles.frame}>
			<PdfView {...request} page={0} resizeMode="contain" style={styles.page} />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { position: "absolute" },
	page: { width: 66, height: 90 },
});

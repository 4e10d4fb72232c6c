import { type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";
import { useColors } from "@/theme/colorScheme";
import { getPdfLayout } from "@/utils/pageZoom";
import type { Size } from "@/utils/size";
import { getFileUri } from "../core/paths";
import { listPdfPageSizes } from "./systemPdfRenderer";
import type { PdfPagerProps } from "./types";

const FIT_POLICIES = { width: 0, both: 2 } as const;
// Android parses each page to measure it, and draws no preview meanwhile.
const MAX_MEASURED_PAGE_COUNT = 100;

export function PdfPager({
	path,
	password,
	pageRequest,
	onLoad,
	onPageChange,
	onError,
}: PdfPagerProps): ReactElement {
	const backgroundColor = useColors().page;
	const pdfRef = useRef<PdfRef>(null);
	const [frame, setFrame] = useState<Size>();
	const [pageSizes, setPageSizes] = useState<Size[]>([]);
	const [currentIndex, setCurrentIndex] = useState(pageRequest.pageIndex);
	const [isLoaded, setIsLoaded] = useState(false);
	const { isContinuous, maxScale } = getPdfLayout(pageSizes);
	// An explicit size reaches iOS in the same update as the page that it must return to.
	const size = Platform.OS === "ios" ? frame : styles.fill;

	useEffect(() => {
		if (isLoaded) pdfRef.current?.setPage(pageRequest.pageIndex + 1);
	}, [isLoaded, pageRequest]);

	// A change of any prop loads the file again, so `page` cannot follow each swipe. But iOS returns
	// to `page` after such a change or a resize, so it is updated together with those.
	const layoutKey = JSON.stringify([size, isContinuous, maxScale, backgroundColor]);
	const [anchor, setAnchor] = useState({ layoutKey, pageIndex: currentIndex });
	if (anchor.layoutKey !== layoutKey) setAnchor({ layoutKey, pageIndex: currentIndex });

	async function measurePages(pageCount: number, reportedSize: Size): Promise<void> {
		const canMeasure = !password && pageCount > 1 && pageCount <= MAX_MEASURED_PAGE_COUNT;
		const measuredSizes = canMeasure ? await listPdfPageSizes(path) : null;
		setPageSizes(measuredSizes ?? [reportedSize]);
	}

	function handleLoad(pageCount: number, _path: string, pageSize: Size): void {
		setIsLoaded(true);
		onLoad(pageCount);
		if (pageSizes.length === 0) void measurePages(pageCount, pageSize);
	}

	function handlePageChange(pageNumber: number): void {
		setCurrentIndex(pageNumber - 1);
		onPageChange(pageNumber - 1);
	}

	return (
		<View
			onLayout={({ nativeEvent: { layout } }) =>
				setFrame({ width: layout.width, height: layout.height })
			}
			style={styles.fill}
		>
			{size && (
				<Pdf
					ref={pdfRef}
					source={{ uri: getFileUri(path) }}
					password={password ?? ""}
					page={anchor.pageIndex + 1}
					horizontal={!isContinuous}
					enablePaging={!isContinuous}
					fitPolicy={isContinuous ? FIT_POLICIES.width : FIT_POLICIES.both}
					maxScale={maxScale}
					enableDoubleTapZoom
					trustAllCerts={false}
					showsHorizontalScrollIndicator={false}
					// The default is a download percentage.
					renderActivityIndicator={() => <View />}
					onLoadComplete={handleLoad}
					onPageChanged={handlePageChange}
					onError={(error) =>
						onError(String(error).includes("Password required") ? "passwordRequired" : "unreadable")
					}
					style={[size, { backgroundColor }]}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
});

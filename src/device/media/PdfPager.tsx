import { type ReactElement, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";
import { createThemedStyles } from "@/theme/colorScheme";
import { getFileUri } from "../core/paths";
import type { PdfPagerProps } from "./types";

export function PdfPager({
	ref,
	path,
	password,
	onLoad,
	onPageChange,
	onError,
}: PdfPagerProps): ReactElement {
	const styles = useStyles();
	const pdfRef = useRef<PdfRef>(null);
	useImperativeHandle(ref, () => ({
		showPage: (pageIndex) => pdfRef.current?.setPage(pageIndex + 1),
	}));
	return (
		<Pdf
			ref={pdfRef}
			source={{ uri: getFileUri(path) }}
			password={password ?? ""}
			horizontal
			enablePaging
			maxScale={6}
			trustAllCerts={false}
			showsHorizontalScrollIndicator={false}
			// The default is a download percentage.
			renderActivityIndicator={() => <View />}
			onLoadComplete={(pageCount) => onLoad(pageCount)}
			onPageChanged={(pageNumber) => onPageChange(pageNumber - 1)}
			onError={(error) =>
				onError(String(error).includes("Password required") ? "passwordRequired" : "unreadable")
			}
			style={styles.pager}
		/>
	);
}

const useStyles = createThemedStyles((colors) => ({
	pager: { flex: 1, backgroundColor: colors.page },
}));

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "@/hooks/useDevice";
import type { PagePreview } from "@/services/pdf/openDocuments";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS } from "@/theme/tokens";
import type { Size } from "@/utils/size";

interface PagePreviewImageProps {
	preview: PagePreview;
	size: Size;
}

export function PagePreviewImage({ preview, size }: PagePreviewImageProps): ReactElement {
	const styles = useStyles();
	const { FileImage, PdfPagePreview } = useDevice();
	const { kind, path, pageIndex } = preview;
	return (
		<View aria-hidden style={[styles.frame, size]}>
			{kind === "pdf" ? (
				<PdfPagePreview path={path} pageIndex={pageIndex} size={size} />
			) : (
				<FileImage path={path} contentFit="contain" style={size} />
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		pointerEvents: "none",
		borderRadius: RADIUS.page,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.paperEdge,
		backgroundColor: colors.panel,
	},
}));

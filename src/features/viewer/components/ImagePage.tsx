import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import { LoadingState } from "@/components/ui/PendingState";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { useDevice } from "@/hooks/useDevice";
import type { Page } from "@/services/library/types";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import type { Size } from "@/utils/size";
import { scaleSize } from "@/utils/size";

// An image is decoded at its layout size. A larger layout that is scaled down stays sharp when
// zoomed, and still bounds the memory that a very large photo takes.
const OVERSAMPLING = 2;
// Android cannot draw a bitmap of over 100 MB, at 4 bytes a pixel.
const MAX_DECODED_PIXEL_COUNT = 22_000_000;
// A smaller placeholder has room for its icon only.
const MIN_SIDE_WITH_MESSAGE = 180;

function getOversampling({ width, height }: Size): number {
	const maxScale = Math.sqrt(MAX_DECODED_PIXEL_COUNT / (width * height));
	return Math.min(OVERSAMPLING, maxScale / PixelRatio.get());
}

export function ImagePage({ page, size }: { page: Page; size: Size }): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const { FileImage } = useDevice();
	const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");
	const oversampling = getOversampling(size);

	if (status === "failed") {
		return (
			<View style={[styles.page, styles.placeholder, { maxHeight: size.width * Math.SQRT2 }]}>
				<ImageOff size={40} color={colors.muted} />
				{Math.min(size.width, size.height) >= MIN_SIDE_WITH_MESSAGE && (
					<Text tone="muted" isCentered maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
						{t("viewer.cannotShowPage")}
					</Text>
				)}
			</View>
		);
	}
	return (
		<View style={[styles.page, status === "loaded" && styles.paper]}>
			{status === "loading" && <LoadingState />}
			<FileImage
				path={page.filePath}
				contentFit="contain"
				onLoad={() => setStatus("loaded")}
				onError={() => setStatus("failed")}
				style={[
					styles.image,
					scaleSize(size, oversampling),
					{ transform: [{ scale: 1 / oversampling }] },
				]}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	page: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.page,
		backgroundColor: colors.card,
	},
	// Shows through a transparent PNG, whose dark text would be invisible on the dark screen.
	paper: {
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.paperEdge,
		backgroundColor: colors.paper,
	},
	placeholder: { gap: SPACING.md, padding: SPACING.sm },
	image: { position: "absolute" },
}));

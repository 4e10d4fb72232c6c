import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadingState } from "@/components/ui/PendingState";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/useServices";
import type { Page } from "@/services/library/types";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import type { Size } from "@/utils/size";
import { fitSize } from "@/utils/size";

// An image is decoded at its layout size. A larger layout that is scaled down stays sharp when
// zoomed, and still bounds the memory that a very large photo takes.
const OVERSAMPLING = 2;

export function ImagePage({ page, bounds }: { page: Page; bounds: Size }): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const { FileImage } = useServices().device;
	const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");
	const size = page.width > 0 && status !== "failed" ? fitSize(page, bounds) : bounds;

	if (status === "failed") {
		return (
			<View style={[styles.page, styles.placeholder, size]}>
				<ImageOff size={40} color={colors.muted} />
				<Text tone="muted" isCentered maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
					{t("viewer.cannotShowPage")}
				</Text>
			</View>
		);
	}
	return (
		<View style={[styles.page, status === "loaded" && styles.paper, size]}>
			{status === "loading" && <LoadingState />}
			<FileImage
				path={page.filePath}
				contentFit="contain"
				onLoad={() => setStatus("loaded")}
				onError={() => setStatus("failed")}
				style={[
					styles.image,
					{ width: size.width * OVERSAMPLING, height: size.height * OVERSAMPLING },
				]}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	page: {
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
	placeholder: { gap: SPACING.md, padding: SPACING.lg },
	image: { position: "absolute", transform: [{ scale: 1 / OVERSAMPLING }] },
}));

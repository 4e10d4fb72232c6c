import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useServices } from "@/hooks/useServices";
import { getCurrentImage, getScreenImage } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS } from "@/theme/tokens";
import type { Size } from "@/utils/size";

export function PageThumbnail({ page, width, height }: Size & { page: DraftPage }): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	const { FileImage } = useServices().device;
	const image = getCurrentImage(page, "thumbnail") ?? getScreenImage(page);

	function renderContent(): ReactElement {
		if (page.hasFailed) return <TriangleAlert size={ICON_SIZE.regular} color={colors.warning} />;
		if (!image) return <ActivityIndicator color={colors.muted} />;
		return (
			<FileImage
				path={image.path}
				cachePolicy="none"
				contentFit="contain"
				style={StyleSheet.absoluteFill}
			/>
		);
	}

	return (
		<View aria-hidden style={[styles.frame, { width, height }]}>
			{renderContent()}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.page,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.paperEdge,
		backgroundColor: colors.panel,
	},
}));

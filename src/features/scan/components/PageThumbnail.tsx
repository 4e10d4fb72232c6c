import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useServices } from "@/hooks/useServices";
import { getCurrentImage, getScreenImage } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";
import { COLORS, ICON_SIZE, RADIUS } from "@/theme/tokens";
import type { Size } from "@/utils/size";

export function PageThumbnail({ page, width, height }: Size & { page: DraftPage }): ReactElement {
	const { FileImage } = useServices().device;
	const image = getCurrentImage(page, "thumbnail") ?? getScreenImage(page);

	function renderContent(): ReactElement {
		if (page.hasFailed) return <TriangleAlert size={ICON_SIZE.regular} color={COLORS.warning} />;
		if (!image) return <ActivityIndicator color={COLORS.muted} />;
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

const styles = StyleSheet.create({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.page,
		backgroundColor: COLORS.sheet,
	},
});

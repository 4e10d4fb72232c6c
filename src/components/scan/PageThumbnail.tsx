import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { PageFrame } from "@/components/pages/PageFrame";
import { useDevice } from "@/hooks/useDevice";
import { getCurrentImage } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE } from "@/theme/tokens";
import type { Size } from "@/utils/size";

/** In a wider frame, the thumbnail image looks blurred. */
const MAX_THUMBNAIL_WIDTH = 120;

interface PageThumbnailProps extends Size {
	page: DraftPage;
	/** Shows the photo until the page is rendered. A grid cannot afford to decode its photos. */
	showsPhotoFirst?: boolean;
}

export function PageThumbnail({
	page,
	width,
	height,
	showsPhotoFirst = false,
}: PageThumbnailProps): ReactElement {
	const colors = useColors();
	const { FileImage } = useDevice();
	const thumbnail = width <= MAX_THUMBNAIL_WIDTH ? getCurrentImage(page, "thumbnail") : undefined;
	const image = thumbnail ?? getCurrentImage(page, "full");

	function renderContent(): ReactElement {
		if (page.hasFailed) return <TriangleAlert size={ICON_SIZE.regular} color={colors.warning} />;
		if (!image && !showsPhotoFirst) return <ActivityIndicator color={colors.muted} />;
		return (
			<FileImage
				path={image?.path ?? page.photoPath}
				cachePolicy="none"
				contentFit="contain"
				style={StyleSheet.absoluteFill}
			/>
		);
	}

	return <PageFrame size={{ width, height }}>{renderContent()}</PageFrame>;
}

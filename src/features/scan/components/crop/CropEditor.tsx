import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/hooks/useServices";
import type { Quad } from "@/services/scan/geometry";
import type { DraftPage } from "@/services/scan/types";
import type { Size } from "@/utils/size";
import { BusyBadge } from "../BusyBadge";
import { CropOverlay } from "./CropOverlay";
import { getPhotoLayout, PHOTO_MARGIN } from "./photoLayout";

interface CropEditorProps {
	page: DraftPage;
	onChange(corners: Quad): void;
}

/** Shows the photo at once, and the outline of the page as soon as it has been detected. */
export function CropEditor({ page, onChange }: CropEditorProps): ReactElement {
	const { t } = useTranslation();
	const { FileImage } = useServices().device;
	const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
	return (
		<View onLayout={(event) => setViewSize(event.nativeEvent.layout)} style={styles.frame}>
			<FileImage
				path={page.photoPath}
				cachePolicy="none"
				contentFit="contain"
				style={styles.photo}
			/>
			{!page.analysis && <BusyBadge label={t("scan.review.findingPage")} />}
			{page.analysis && viewSize.width > 0 && (
				<CropOverlay
					photoPath={page.photoPath}
					layout={getPhotoLayout(page.analysis, viewSize)}
					corners={page.edit.corners}
					onChange={onChange}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
	photo: { flex: 1, margin: PHOTO_MARGIN },
});

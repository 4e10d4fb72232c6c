import { useMutation } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useServices } from "@/hooks/useServices";
import { getScreenImage } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { BusyBadge } from "./BusyBadge";

interface PagePreviewProps {
	draftId: string;
	page: DraftPage;
}

function PageFailure({ draftId, page }: PagePreviewProps): ReactElement {
	const { t } = useTranslation();
	const { scan } = useServices();
	const keepPhoto = useMutation({
		mutationFn: () => scan.processor.keepUnprocessedPhoto(draftId, page),
	});
	return (
		<EmptyState Icon={TriangleAlert} title={t("scan.review.failedTitle")}>
			<Button label={t("common.retry")} onPress={() => scan.openDraft(draftId)} />
			<Button
				label={t("scan.review.keepPhoto")}
				variant="secondary"
				isBusy={keepPhoto.isPending}
				onPress={() => keepPhoto.mutate()}
			/>
		</EmptyState>
	);
}

/** The page as it will be saved. The previous image stays visible while the next one renders. */
export function PagePreview({ draftId, page }: PagePreviewProps): ReactElement {
	const { t } = useTranslation();
	const { FileImage } = useServices().device;
	if (page.hasFailed) return <PageFailure draftId={draftId} page={page} />;

	const currentImage = getScreenImage(page);
	const image = currentImage ?? page.images.preview ?? page.images.full;
	return (
		<View style={styles.frame}>
			<FileImage
				accessible
				accessibilityLabel={t("scan.review.previewImage")}
				path={image?.path ?? page.photoPath}
				cachePolicy="none"
				contentFit="contain"
				style={styles.image}
			/>
			{!currentImage && <BusyBadge label={t("scan.review.preparing")} />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1, padding: SPACING.md },
	image: { flex: 1 },
});

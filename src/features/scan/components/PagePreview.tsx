import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useDraftActions, useKeepUnprocessedPhoto } from "@/hooks/drafts";
import { useDevice } from "@/hooks/useDevice";
import { getCurrentImage } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { BusyBadge } from "./BusyBadge";

interface PagePreviewProps {
	draftId: string;
	page: DraftPage;
}

function PageFailure({ draftId, page }: PagePreviewProps): ReactElement {
	const { t } = useTranslation();
	const { resumeDraft } = useDraftActions();
	const keepPhoto = useKeepUnprocessedPhoto(draftId);
	const retryButton = <Button label={t("common.retry")} onPress={() => resumeDraft(draftId)} />;
	if (page.lacksStorage) {
		return (
			<EmptyState
				Icon={TriangleAlert}
				title={t("library.errors.notEnoughStorage")}
				message={t("scan.storage.pageAdvice")}
			>
				{retryButton}
			</EmptyState>
		);
	}
	return (
		<EmptyState Icon={TriangleAlert} title={t("scan.review.failedTitle")}>
			{retryButton}
			<Button
				label={t("scan.review.keepPhoto")}
				variant="secondary"
				isBusy={keepPhoto.isPending}
				onPress={() => keepPhoto.mutate(page)}
			/>
		</EmptyState>
	);
}

/** The page as it will be saved. The previous image stays visible while the next one renders. */
export function PagePreview({ draftId, page }: PagePreviewProps): ReactElement {
	const { t } = useTranslation();
	const { FileImage } = useDevice();
	if (page.hasFailed) return <PageFailure draftId={draftId} page={page} />;

	return (
		<View style={styles.frame}>
			<FileImage
				accessible
				accessibilityLabel={t("scan.review.previewImage")}
				path={page.images.full?.path ?? page.photoPath}
				cachePolicy="none"
				contentFit="contain"
				style={styles.image}
			/>
			{!getCurrentImage(page, "full") && (
				<BusyBadge label={t(page.analysis ? "scan.review.preparing" : "scan.review.findingPage")} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1, padding: SPACING.md },
	image: { flex: 1 },
});

import CopyCheck from "lucide-react-native/icons/copy-check";
import Crop from "lucide-react-native/icons/crop";
import Eye from "lucide-react-native/icons/eye";
import Maximize from "lucide-react-native/icons/maximize";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { useVisiblePage } from "@/hooks/drafts";
import { useServices } from "@/hooks/useServices";
import type { Quad } from "@/services/scan/geometry";
import type { PageLook } from "@/services/scan/imaging/types";
import type { Draft, DraftPage } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { showToast } from "@/utils/toastStore";
import { CropEditor } from "./crop/CropEditor";
import { EditorLayout } from "./EditorLayout";
import { LookPicker } from "./LookPicker";
import { PagePreview } from "./PagePreview";
import { PageTools } from "./PageTools";

interface PageReviewProps extends PropsWithChildren {
	draft: Draft;
	page: DraftPage;
	leading?: ReactNode;
}

/** Edits the crop, rotation and look of `page`, above the buttons in `children`. */
export function PageReview({ draft, page, leading, children }: PageReviewProps): ReactElement {
	const { t } = useTranslation();
	const { editor } = useServices().scan;
	const [isCropping, setIsCropping] = useState(page.origin === "photo");
	useVisiblePage(page.id, { isEditing: true });

	const { corners, look } = page.edit;
	const cornersToRestore = corners === null ? (page.analysis?.corners ?? null) : null;
	const hasOtherLooks = draft.pages.some(({ edit }) => edit.look !== look);

	function setCorners(newCorners: Quad | null): void {
		editor.editPage(draft.id, page.id, { corners: newCorners });
	}

	function setLook(newLook: PageLook): void {
		editor.editPage(draft.id, page.id, { look: newLook });
		setIsCropping(false);
	}

	function rotatePage(): void {
		editor.rotatePage(draft.id, page.id);
		setIsCropping(false);
	}

	function applyLookToAllPages(): void {
		editor.applyLookToAllPages(draft.id, look);
		showToast(t("scan.review.appliedToAll", { look: t(`scan.looks.${look}`) }));
	}

	const preview = (
		<>
			<PagePreview draftId={draft.id} page={page} />
			{hasOtherLooks && !page.hasFailed && (
				<Button
					label={t("scan.review.applyToAll")}
					Icon={CopyCheck}
					variant="secondary"
					onPress={applyLookToAllPages}
					style={styles.applyToAll}
				/>
			)}
		</>
	);
	const controls = (
		<PageTools onRotate={rotatePage}>
			<ToolbarButton
				label={t(cornersToRestore ? "scan.review.findPage" : "scan.review.wholePhoto")}
				Icon={cornersToRestore ? ScanLine : Maximize}
				disabled={corners === cornersToRestore}
				onPress={() => setCorners(cornersToRestore)}
			/>
			<ToolbarButton
				label={t(isCropping ? "scan.review.preview" : "scan.review.crop")}
				Icon={isCropping ? Eye : Crop}
				onPress={() => setIsCropping(!isCropping)}
			/>
		</PageTools>
	);
	return (
		<EditorLayout
			title={t("scan.pageNumber", { number: draft.pages.indexOf(page) + 1 })}
			leading={leading}
			image={
				isCropping && !page.hasFailed ? <CropEditor page={page} onChange={setCorners} /> : preview
			}
			controls={controls}
			picker={<LookPicker value={look} onChange={setLook} />}
		>
			{children}
		</EditorLayout>
	);
}

const styles = StyleSheet.create({
	applyToAll: { position: "absolute", bottom: SPACING.lg, alignSelf: "center", maxWidth: "94%" },
});

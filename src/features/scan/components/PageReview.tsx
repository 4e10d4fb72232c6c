import CopyCheck from "lucide-react-native/icons/copy-check";
import Crop from "lucide-react-native/icons/crop";
import Eye from "lucide-react-native/icons/eye";
import Maximize from "lucide-react-native/icons/maximize";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RadioSegments } from "@/components/ui/RadioSegments";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { useDraftEditor, useVisiblePage } from "@/hooks/drafts";
import { getOutlineProblem, getPhoto, isSavedPageCopy } from "@/services/scan/draftPages";
import type { Quad } from "@/services/scan/geometry";
import type { PageLook } from "@/services/scan/imaging/types";
import type { Draft, DraftPage, PageSide } from "@/services/scan/types";
import { showToast } from "@/utils/toastStore";
import { useCrop } from "../hooks/useCrop";
import { CropEditor } from "./crop/CropEditor";
import { DirectionPad } from "./crop/DirectionPad";
import { Magnifier } from "./crop/Magnifier";
import { EditorLayout } from "./EditorLayout";
import { PagePreview } from "./PagePreview";
import { PageTools } from "./PageTools";
import { createOptions, PAGE_LOOKS } from "./scanOptions";
import { Warning } from "./Warning";

interface PageReviewProps extends PropsWithChildren {
	draft: Draft;
	page: DraftPage;
	leading?: ReactNode;
}

/** Shows the finished page and edits its crop, rotation and look, above the buttons in `children`. */
export function PageReview({ draft, page, leading, children }: PageReviewProps): ReactElement {
	const { t } = useTranslation();
	const editor = useDraftEditor();
	const [side, setSide] = useState<PageSide>("front");
	const [isCropSelected, setIsCropSelected] = useState(false);
	const photo = getPhoto(page, side);
	const setCorners = (corners: Quad | null): void =>
		editor.cropPage(draft.id, page.id, corners, side);
	const crop = useCrop(photo, setCorners);
	useVisiblePage(page.id);

	const { corners, look } = photo.edit;
	const { selectedIndex } = crop;
	const isCropping = isCropSelected && photo.analysis !== null && !page.hasFailed;
	const cornersToRestore = corners === null ? (photo.analysis?.corners ?? null) : null;
	const outlineProblem = getOutlineProblem({ ...photo, isOutlineConfirmed: false });
	// The photo of a saved page no longer exists, so its original look is the saved one.
	const lookLabels = createOptions(PAGE_LOOKS, (option) =>
		t(`scan.looks.${option === "original" && isSavedPageCopy(page) ? "asSaved" : option}`),
	);

	function setLook(newLook: PageLook): void {
		editor.setLook(draft.id, page.id, newLook);
		setIsCropSelected(false);
	}

	function applyLookToAllPages(): void {
		editor.applyLookToAllPages(draft.id, look);
		setIsCropSelected(false);
		showToast(t("scan.review.appliedToAll", { look: lookLabels[look] }));
	}

	const controls = (
		<PageTools onRotate={() => editor.rotatePage(draft.id, page.id, side)}>
			<ToolbarButton
				label={t(isCropSelected ? "scan.review.preview" : "scan.review.crop")}
				Icon={isCropSelected ? Eye : Crop}
				onPress={() => setIsCropSelected(!isCropSelected)}
			/>
			<ToolbarButton
				label={t(cornersToRestore ? "scan.review.findPage" : "scan.review.wholePhoto")}
				Icon={cornersToRestore ? ScanLine : Maximize}
				disabled={corners === cornersToRestore}
				onPress={() => setCorners(cornersToRestore)}
			/>
			{draft.pages.length > 1 && (
				<ToolbarButton
					label={t("scan.review.applyToAllShort")}
					aria-label={t("scan.review.applyToAll")}
					Icon={CopyCheck}
					disabled={draft.pages.every(({ edit }) => edit.look === look)}
					onPress={applyLookToAllPages}
				/>
			)}
		</PageTools>
	);
	const picker = (
		<>
			{page.cardBack && (
				<RadioSegments<PageSide>
					label={t("scan.card.side")}
					options={{ front: t("scan.card.front"), back: t("scan.card.back") }}
					value={side}
					onChange={setSide}
				/>
			)}
			{isCropping && selectedIndex !== null ? (
				<DirectionPad onStep={(direction) => crop.stepCorner(selectedIndex, direction)} />
			) : (
				<RadioSegments
					label={t("scan.review.look")}
					options={lookLabels}
					value={look}
					onChange={setLook}
				/>
			)}
		</>
	);
	return (
		<EditorLayout
			title={t("scan.pageNumber", { number: draft.pages.indexOf(page) + 1 })}
			leading={leading}
			notice={
				outlineProblem && (
					<Warning
						message={t(`scan.review.${outlineProblem}`)}
						isHidden={photo.isOutlineConfirmed}
					/>
				)
			}
			content={
				isCropping ? <CropEditor crop={crop} /> : <PagePreview draftId={draft.id} page={page} />
			}
			headerOverlay={isCropping && <Magnifier crop={crop} />}
			controls={controls}
			picker={picker}
		>
			{children}
		</EditorLayout>
	);
}

import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { InertView } from "@/components/ui/InertView";
import { useDraft } from "@/hooks/drafts";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/routes";
import { CaptureStep } from "./components/CaptureStep";
import { CloseButton } from "./components/CloseButton";
import { checkPageLimit } from "./components/checkPageLimit";
import { PageReview } from "./components/PageReview";
import { PagesOverview } from "./components/PagesOverview";
import { useLeaveDraft } from "./hooks/useLeaveDraft";
import { usePageCapture } from "./hooks/usePageCapture";

type Step = { name: "capture" | "overview" } | { name: "review"; pageId: string };

export function ScannerScreen({ navigation, route }: ScreenProps<"Scanner">): ReactElement {
	const { draftId, returnsToSave } = route.params;
	const { t } = useTranslation();
	const { editor } = useServices().scan;
	const draft = useDraft(draftId);
	const { dialog, allowLeaving } = useLeaveDraft(draft, !returnsToSave);
	const [step, setStep] = useState<Step>({ name: "capture" });
	const capture = usePageCapture(draftId, (pageIds) =>
		setStep(pageIds.length === 1 ? { name: "review", pageId: pageIds[0] } : { name: "overview" }),
	);
	const reviewedPage = draft.pages.find(({ id }) => step.name === "review" && id === step.pageId);
	const showsOverview = step.name === "overview";
	const isCapturing = !reviewedPage && !showsOverview;
	if (showsOverview && draft.pages.length === 0) setStep({ name: "capture" });

	// The back swipe of iOS would compete with the corner handles.
	useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

	function addPage(): void {
		setStep({ name: checkPageLimit(draft) ? "capture" : "overview" });
	}

	function openSaveScreen(): void {
		allowLeaving();
		// Replaces the scanner when the stack has no such screen.
		navigation.popTo("SaveScan", { draftId });
	}

	const addPageButton = <Button label={t("scan.addPage")} variant="secondary" onPress={addPage} />;
	return (
		<View style={styles.fill}>
			{/* The camera keeps running below the other steps, so the next shot needs no restart. */}
			<InertView isInert={!isCapturing} style={StyleSheet.absoluteFill}>
				<CaptureStep
					pages={draft.pages}
					capture={capture}
					isActive={isCapturing}
					onShowPages={() => setStep({ name: "overview" })}
					onDone={openSaveScreen}
				/>
			</InertView>
			{reviewedPage && (
				<PageReview
					key={reviewedPage.id}
					draft={draft}
					page={reviewedPage}
					leading={<CloseButton />}
				>
					<Button
						label={t("scan.review.retake")}
						variant="secondary"
						onPress={() => editor.removePage(draftId, reviewedPage.id)}
					/>
					{addPageButton}
					<Button label={t("scan.review.keep")} onPress={() => setStep({ name: "overview" })} />
				</PageReview>
			)}
			{showsOverview && (
				<PagesOverview
					draft={draft}
					title={t("common.pageCount", { count: draft.pages.length })}
					leading={<CloseButton />}
					initialIndex={draft.pages.length - 1}
				>
					{addPageButton}
					<Button label={t("common.done")} onPress={openSaveScreen} />
				</PagesOverview>
			)}
			{dialog}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});

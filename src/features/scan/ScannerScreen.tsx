import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { DarkTheme } from "@/components/ui/DarkTheme";
import { InertView } from "@/components/ui/InertView";
import { useDraft, useDraftEditor } from "@/hooks/drafts";
import { usePreference } from "@/hooks/preferences";
import type { ScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/tokens";
import { CaptureStep } from "./components/CaptureStep";
import { CloseButton } from "./components/CloseButton";
import { checkPageLimit } from "./components/checkPageLimit";
import { ModePicker } from "./components/ModePicker";
import { PageReview } from "./components/PageReview";
import { PagesOverview } from "./components/PagesOverview";
import { PhotoBatchProgress } from "./components/PhotoBatchProgress";
import { useLeaveDraft } from "./hooks/useLeaveDraft";
import { type CapturedPages, usePageCapture } from "./hooks/usePageCapture";

type Step = { name: "capture" | "overview" } | { name: "review"; pageId: string };

export function ScannerScreen({ navigation, route }: ScreenProps<"Scanner">): ReactElement {
	const { draftId, returnsToCaller } = route.params;
	const { t } = useTranslation();
	const editor = useDraftEditor();
	const draft = useDraft(draftId);
	const [mode] = usePreference("scanMode");
	const { dialog, allowLeaving } = useLeaveDraft(draft, { isEnabled: !returnsToCaller });
	const [step, setStep] = useState<Step>({ name: "capture" });

	function showCapturedPages({ draft, pageIds, source }: CapturedPages): void {
		if (mode === "card" && draft.pages.at(-1)?.isAwaitingBack) return;
		if (mode === "stack" && source === "camera" && checkPageLimit(draft)) return;
		const isReviewed = mode !== "stack" && pageIds.length === 1;
		setStep(isReviewed ? { name: "review", pageId: pageIds[0] } : { name: "overview" });
	}

	const capture = usePageCapture(draftId, showCapturedPages);
	const reviewedPage = draft.pages.find(({ id }) => step.name === "review" && id === step.pageId);
	const isCapturing = !reviewedPage && step.name !== "overview";

	// The back swipe of iOS would compete with the corner handles.
	useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

	/** Leaving the review accepts the page as it is shown. */
	function showStep(name: "capture" | "overview"): void {
		if (reviewedPage) editor.confirmOutlines(draftId, reviewedPage.id);
		setStep({ name });
	}

	function skipCardBack(pageId: string): void {
		editor.skipCardBack(draftId, pageId);
		setStep({ name: "review", pageId });
	}

	function finishScanning(): void {
		allowLeaving();
		if (returnsToCaller) navigation.goBack();
		else navigation.replace("SaveScan", { draftId });
	}

	const addPageButton = (
		<Button
			label={t("scan.addPage")}
			variant="secondary"
			onPress={() => showStep(checkPageLimit(draft) ? "capture" : "overview")}
		/>
	);
	return (
		<DarkTheme>
			<View style={styles.fill}>
				{/* The camera keeps running below the other steps, so the next shot needs no restart. */}
				<InertView isInert={!isCapturing} style={StyleSheet.absoluteFill}>
					<CaptureStep
						pages={draft.pages}
						capture={capture}
						isActive={isCapturing}
						onShowPages={() => showStep("overview")}
						onSkipCardBack={skipCardBack}
						onDone={finishScanning}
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
							onPress={() => editor.discardPage(draftId, reviewedPage.id)}
						/>
						{addPageButton}
						<Button
							label={t("scan.review.keep")}
							variant={reviewedPage.hasFailed ? "secondary" : "primary"}
							onPress={() => showStep("overview")}
						/>
					</PageReview>
				)}
				{step.name === "overview" && (
					<PagesOverview
						draft={draft}
						title={t("common.pageCount", { count: draft.pages.length })}
						leading={<CloseButton />}
						// The system scanner has no place for it.
						picker={capture.usesSystemScanner && <ModePicker />}
						initialPage={draft.pages.at(-1)}
					>
						{addPageButton}
						<Button
							label={t("common.done")}
							disabled={draft.pages.length === 0}
							onPress={finishScanning}
						/>
					</PagesOverview>
				)}
				<SafeAreaView edges={["bottom", "left", "right"]} style={styles.progress}>
					<PhotoBatchProgress draftId={draftId} />
				</SafeAreaView>
				{dialog}
			</View>
		</DarkTheme>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	progress: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		padding: SPACING.sm,
		pointerEvents: "box-none",
	},
});

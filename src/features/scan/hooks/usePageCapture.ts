import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useState } from "react";
import { formatPhotoNames } from "@/components/scan/formatPhotoNames";
import type { ViewfinderHandle } from "@/device/scan/types";
import { usePreference } from "@/hooks/preferences";
import { useServices } from "@/hooks/useServices";
import type { AddedPages, Draft } from "@/services/scan/types";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { showToast } from "@/utils/toastStore";

export interface PageCaptureControls {
	usesSystemScanner: boolean;
	/** In the stack mode, the shutter does not wait for the photo to be stored. */
	isShutterBusy: boolean;
	takePhoto(viewfinder: ViewfinderHandle): void;
	pickPhotos(): void;
	openSystemScanner(): void;
	switchToBuiltInCamera(): void;
}

export interface CapturedPages {
	/** The draft after the capture. */
	draft: Draft;
	pageIds: string[];
	source: "camera" | "photoPicker" | "systemScanner";
}

function listProblems({ errors, overflowCount, missingNames = [] }: AddedPages): string[] {
	const otherErrors = errors.filter((error) => !hasErrorCode(error, "scan.errors.unreadablePhoto"));
	const problems = [...new Set(otherErrors.map(getErrorMessage))];
	if (missingNames.length > 0) {
		const areAllUnreadable = errors.length - otherErrors.length === missingNames.length;
		const values = { count: missingNames.length, names: formatPhotoNames(missingNames) };
		problems.push(t(areAllUnreadable ? "scan.photos.unreadable" : "scan.photos.missing", values));
	}
	if (overflowCount > 0) problems.push(t("scan.camera.overflow", { count: overflowCount }));
	return problems;
}

/**
 * Adds pages to a draft and reports those that did not reach it. No state depends on the system
 * scanner's promise being settled.
 */
export function usePageCapture(
	draftId: string,
	onCaptured: (pages: CapturedPages) => void,
): PageCaptureControls {
	const { device, scan } = useServices();
	const [preferredScanner] = usePreference("scanner");
	const [mode] = usePreference("scanMode");
	const [scanner, setScanner] = useState(device.systemScanner ? preferredScanner : "builtIn");
	const [isCameraBusy, setIsCameraBusy] = useState(false);

	function reportResult(result: AddedPages, source: CapturedPages["source"]): void {
		const problems = listProblems(result);
		if (problems.length > 0) showToast(problems.join(" "), "error");
		const draft = scan.drafts.getDraft(draftId);
		if (draft && result.pageIds.length > 0) onCaptured({ draft, pageIds: result.pageIds, source });
	}

	const cameraPhoto = useMutation({
		mutationFn: (viewfinder: ViewfinderHandle) =>
			scan.capture.addCameraPhoto(draftId, {
				takePhoto: () => viewfinder.takePhoto().finally(() => setIsCameraBusy(false)),
			}),
		onSuccess: (result) => reportResult(result, "camera"),
	});
	const pickedPhotos = useMutation({
		mutationFn: () => scan.capture.addPickedPhotos(draftId),
		// The photos that a discard left out need no message.
		onSuccess: (result) => scan.drafts.getDraft(draftId) && reportResult(result, "photoPicker"),
	});
	const scannerPages = useMutation({
		mutationFn: () => scan.capture.addScannerPages(draftId),
		onSuccess: (result) => reportResult(result, "systemScanner"),
	});

	return {
		usesSystemScanner: scanner === "system" && !scannerPages.isError,
		isShutterBusy: isCameraBusy || (mode !== "stack" && cameraPhoto.isPending),
		takePhoto(viewfinder) {
			setIsCameraBusy(true);
			cameraPhoto.mutate(viewfinder);
		},
		pickPhotos: () => pickedPhotos.mutate(),
		openSystemScanner: () => scannerPages.mutate(),
		switchToBuiltInCamera: () => setScanner("builtIn"),
	};
}

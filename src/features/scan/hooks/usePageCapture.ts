import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ViewfinderHandle } from "@/device/scan/types";
import { usePreference } from "@/hooks/preferences";
import { useServices } from "@/hooks/useServices";
import type { AddedPages } from "@/services/scan/types";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { hideToast, showToast } from "@/utils/toastStore";

export interface PageCaptureControls {
	usesSystemScanner: boolean;
	isTakingPhoto: boolean;
	takePhoto(viewfinder: ViewfinderHandle): void;
	pickPhotos(): void;
	openSystemScanner(): void;
	switchToBuiltInCamera(): void;
}

/**
 * Adds pages to a draft and reports those that did not reach it. No state depends on the system
 * scanner's promise being settled.
 */
export function usePageCapture(
	draftId: string,
	onAdded: (pageIds: string[]) => void,
): PageCaptureControls {
	const { t } = useTranslation();
	const { device, scan } = useServices();
	const [preferredScanner] = usePreference("scanner");
	const [scanner, setScanner] = useState(device.systemScanner ? preferredScanner : "builtIn");

	function reportResult({ pageIds, overflowCount, errors }: AddedPages): void {
		const problems = [...new Set(errors.map(getErrorMessage))];
		if (overflowCount > 0) problems.push(t("scan.camera.overflow", { count: overflowCount }));
		if (problems.length > 0) showToast(problems.join(" "), "error");
		else hideToast();
		if (pageIds.length > 0) onAdded(pageIds);
	}

	function showProgress(fraction: number): void {
		showToast(t("scan.camera.addingPhotos", { percent: Math.round(fraction * 100) }), "progress");
	}

	const cameraPhoto = useMutation({
		mutationFn: (viewfinder: ViewfinderHandle) => scan.capture.addCameraPhoto(draftId, viewfinder),
		onSuccess: reportResult,
	});
	const pickedPhotos = useMutation({
		mutationFn: () => scan.capture.addPickedPhotos(draftId, showProgress),
		onSuccess: reportResult,
	});
	const scannerPages = useMutation({
		mutationFn: () => scan.capture.addScannerPages(draftId),
		onSuccess: reportResult,
	});

	return {
		usesSystemScanner: scanner === "system" && !scannerPages.isError,
		isTakingPhoto: cameraPhoto.isPending,
		takePhoto: cameraPhoto.mutate,
		pickPhotos: () => pickedPhotos.mutate(),
		openSystemScanner: () => scannerPages.mutate(),
		switchToBuiltInCamera: () => setScanner("builtIn"),
	};
}

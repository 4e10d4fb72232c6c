import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ComponentProps, type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { LoadingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { useFreeBytes } from "@/hooks/drafts";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { useDevice } from "@/hooks/useDevice";
import { formatBytes } from "@/utils/format";
import { MEGABYTE } from "@/utils/limits";
import { useCameraPermission } from "../hooks/useCameraPermission";
import { useNextCardSide } from "../hooks/useNextCardSide";
import { CloseButton } from "./CloseButton";
import { BuiltInCamera } from "./camera/BuiltInCamera";
import type { CaptureProps } from "./camera/types";
import { ModePicker } from "./ModePicker";
import { Warning } from "./Warning";

/** The storage that a save must leave free, and the photos and pages of about 15 sheets. */
const LOW_STORAGE_BYTES = 100 * MEGABYTE;

/** Shows the built-in camera, opens the system scanner, or explains why neither is possible. */
export function CaptureStep(props: CaptureProps): ReactElement {
	const { pages, capture, isActive, onDone } = props;
	const { t } = useTranslation();
	const { openAppSettings } = useDevice();
	const isPermitted = useCameraPermission();
	const isHidden = useIsContentHidden();
	const [hasCameraFailed, setHasCameraFailed] = useState(false);
	const cardSide = useNextCardSide(pages);
	const freeBytes = useFreeBytes();
	const storageWarning =
		freeBytes !== undefined && freeBytes < LOW_STORAGE_BYTES
			? t("scan.storage.low", { size: formatBytes(freeBytes) })
			: undefined;

	const isLoading = isPermitted === null || freeBytes === undefined;
	const opensSystemScanner = isActive && !isLoading && isPermitted && capture.usesSystemScanner;
	const openSystemScanner = useEffectEvent(() => {
		// The system scanner would cover the lock screen, or what the user must read first.
		const hasUnreadNotice =
			pages.length === 0 && (cardSide !== null || storageWarning !== undefined);
		if (!isHidden && !hasUnreadNotice) capture.openSystemScanner();
	});
	useEffect(() => {
		if (opensSystemScanner) openSystemScanner();
	}, [opensSystemScanner]);

	if (isPermitted && !capture.usesSystemScanner && !hasCameraFailed) {
		return (
			<BuiltInCamera
				{...props}
				storageWarning={storageWarning}
				onError={() => setHasCameraFailed(true)}
			/>
		);
	}

	function getNotice(): ComponentProps<typeof EmptyState> {
		if (!isPermitted) {
			return {
				Icon: CameraOff,
				title: t("scan.notices.deniedTitle"),
				message: t("scan.notices.deniedMessage"),
				children: <Button label={t("scan.notices.openSettings")} onPress={openAppSettings} />,
			};
		}
		if (hasCameraFailed) {
			return {
				Icon: CameraOff,
				title: t("scan.notices.unavailableTitle"),
				message: t("scan.notices.unavailableMessage"),
				children: <Button label={t("common.retry")} onPress={() => setHasCameraFailed(false)} />,
			};
		}
		// A failure of the system scanner may look like a cancellation, or give no result at all.
		return {
			Icon: ScanLine,
			title: t(cardSide ? `scan.card.titles.${cardSide}` : "scan.notices.systemTitle"),
			message: t(cardSide ? "scan.card.instructions" : "scan.notices.systemMessage"),
			children: (
				<>
					<ModePicker />
					<Button label={t("scan.notices.openScanner")} onPress={capture.openSystemScanner} />
					<Button
						label={t("scan.notices.useBuiltIn")}
						variant="secondary"
						onPress={capture.switchToBuiltInCamera}
					/>
				</>
			),
		};
	}

	const notice = getNotice();
	return (
		<Screen>
			<Header title={t("scan.notices.title")} leading={<CloseButton />} />
			{storageWarning && <Warning message={storageWarning} />}
			{isLoading ? (
				<LoadingState />
			) : (
				<EmptyState {...notice}>
					{notice.children}
					<Button
						label={t("scan.camera.fromPhotos")}
						Icon={Images}
						variant="secondary"
						onPress={capture.pickPhotos}
					/>
					{pages.length > 0 && <Button label={t("common.done")} variant="link" onPress={onDone} />}
				</EmptyState>
			)}
		</Screen>
	);
}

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
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { useServices } from "@/hooks/useServices";
import { useCameraPermission } from "../hooks/useCameraPermission";
import { BuiltInCamera, type CaptureProps } from "./BuiltInCamera";
import { CloseButton } from "./CloseButton";

/** Shows the built-in camera, opens the system scanner, or explains why neither is possible. */
export function CaptureStep(props: CaptureProps): ReactElement {
	const { pages, capture, isActive, onDone } = props;
	const { t } = useTranslation();
	const { openAppSettings } = useServices().device;
	const isPermitted = useCameraPermission();
	const isHidden = useIsContentHidden();
	const [hasCameraFailed, setHasCameraFailed] = useState(false);

	const opensSystemScanner = isActive && isPermitted === true && capture.usesSystemScanner;
	// The system scanner would open above the lock screen.
	const openSystemScanner = useEffectEvent(() => !isHidden && capture.openSystemScanner());
	useEffect(() => {
		if (opensSystemScanner) openSystemScanner();
	}, [opensSystemScanner]);

	if (isPermitted && !capture.usesSystemScanner && !hasCameraFailed) {
		return <BuiltInCamera {...props} onError={() => setHasCameraFailed(true)} />;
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
			title: t("scan.notices.systemTitle"),
			message: t("scan.notices.systemMessage"),
			children: (
				<>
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
			{isPermitted === null ? (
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

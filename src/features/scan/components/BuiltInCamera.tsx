import { useIsFocused } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Flashlight from "lucide-react-native/icons/flashlight";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ViewfinderHandle } from "@/device/scan/types";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useServices } from "@/hooks/useServices";
import type { DraftPage } from "@/services/scan/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import type { PageCaptureControls } from "../hooks/usePageCapture";
import { CloseButton } from "./CloseButton";
import { PageThumbnail } from "./PageThumbnail";

export interface CaptureProps {
	pages: DraftPage[];
	capture: PageCaptureControls;
	/** False while another step of the scanner covers this one. */
	isActive: boolean;
	onShowPages(): void;
	onDone(): void;
}

/** Shows an icon when enlarged text would not fit beside the shutter. */
function DoneButton({ onPress }: { onPress(): void }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	return useWindowDimensions().fontScale > 1 ? (
		<IconButton label={t("common.done")} Icon={Check} onPress={onPress} style={styles.primary} />
	) : (
		<Button label={t("common.done")} onPress={onPress} />
	);
}

export function BuiltInCamera({
	pages,
	capture,
	isActive,
	onShowPages,
	onDone,
	onError,
}: CaptureProps & { onError(): void }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const { Viewfinder } = useServices().device;
	const isFocused = useIsFocused();
	const isVisible = !useIsContentHidden() && isFocused;
	const viewfinder = useRef<ViewfinderHandle>(null);
	const [isReady, setIsReady] = useState(false);
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [size, updateSize] = useLayoutSize();
	const layout = size.width > size.height ? landscapeStyles : portraitStyles;
	const lastPage = pages.at(-1);
	if (isReady && !isVisible) setIsReady(false);

	return (
		<View onLayout={updateSize} style={styles.screen}>
			{isVisible && (
				<Viewfinder
					ref={viewfinder}
					isTorchOn={isTorchOn && isActive}
					onReady={() => setIsReady(true)}
					onError={onError}
				/>
			)}
			{isActive && (
				<SafeAreaView style={[styles.controls, layout.controls]}>
					<View style={styles.topRow}>
						<CloseButton style={styles.scrim} />
						<View style={[styles.scrim, styles.pageNumber]}>
							<Text role="heading" variant="label">
								{t("scan.pageNumber", { number: pages.length + 1 })}
							</Text>
						</View>
						<View style={styles.tools}>
							<IconButton
								label={t(isTorchOn ? "scan.camera.torchOff" : "scan.camera.torchOn")}
								Icon={Flashlight}
								onPress={() => setIsTorchOn(!isTorchOn)}
								style={isTorchOn ? styles.primary : styles.scrim}
							/>
							<IconButton
								label={t("scan.camera.fromPhotos")}
								Icon={Images}
								onPress={capture.pickPhotos}
								style={styles.scrim}
							/>
						</View>
					</View>
					<View style={layout.shutterBar}>
						<View style={layout.startCell}>
							{lastPage && (
								<Touchable aria-label={t("scan.camera.showPages")} onPress={onShowPages}>
									<PageThumbnail page={lastPage} width={48} height={66} />
									<View style={styles.badge}>
										<Text variant="label" isCentered maxFontSizeMultiplier={1}>
											{pages.length}
										</Text>
									</View>
								</Touchable>
							)}
						</View>
						<Touchable
							aria-label={t("scan.camera.takePhoto")}
							disabled={!isReady || capture.isTakingPhoto}
							onPress={() => viewfinder.current && capture.takePhoto(viewfinder.current)}
							style={[styles.scrim, styles.shutterRing]}
						>
							<View style={styles.shutter} />
						</Touchable>
						<View style={layout.endCell}>{lastPage && <DoneButton onPress={onDone} />}</View>
					</View>
				</SafeAreaView>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	screen: { flex: 1, backgroundColor: colors.page },
	controls: { flex: 1, gap: SPACING.md, padding: SPACING.md },
	scrim: { backgroundColor: colors.scrim },
	topRow: {
		flex: 1,
		flexDirection: "row",
		alignItems: "flex-start",
		justifyContent: "space-between",
	},
	pageNumber: {
		marginTop: 6,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.circle,
	},
	tools: { gap: SPACING.md },
	primary: { backgroundColor: colors.primary },
	badge: {
		position: "absolute",
		top: -10,
		right: -12,
		minWidth: 24,
		padding: 2,
		borderRadius: RADIUS.circle,
		backgroundColor: colors.primary,
	},
	shutterRing: {
		width: 80,
		height: 80,
		padding: SPACING.xs,
		borderWidth: 4,
		borderColor: colors.text,
		borderRadius: RADIUS.circle,
	},
	shutter: { flex: 1, borderRadius: RADIUS.circle, backgroundColor: colors.text },
}));

const portraitStyles = StyleSheet.create({
	controls: { flexDirection: "column" },
	shutterBar: { flexDirection: "row", alignItems: "center", paddingBottom: SPACING.sm },
	startCell: { flex: 1, alignItems: "flex-start" },
	endCell: { flex: 1, alignItems: "flex-end" },
});

// The shutter moves to the side, where it does not cover the page.
const landscapeStyles = StyleSheet.create({
	controls: { flexDirection: "row" },
	shutterBar: { flexDirection: "column-reverse", alignItems: "center" },
	startCell: { flex: 1, justifyContent: "flex-end" },
	endCell: { flex: 1 },
});

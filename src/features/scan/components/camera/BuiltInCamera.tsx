import { useIsFocused } from "@react-navigation/native";
import Flashlight from "lucide-react-native/icons/flashlight";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/IconButton";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import type { ViewfinderHandle } from "@/device/scan/types";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useDevice } from "@/hooks/useDevice";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { useNextCardSide } from "../../hooks/useNextCardSide";
import { CloseButton } from "../CloseButton";
import { ModePicker } from "../ModePicker";
import { getPageWarning } from "../pageWarnings";
import { Warning } from "../Warning";
import { ShutterBar } from "./ShutterBar";
import type { CaptureProps } from "./types";

interface BuiltInCameraProps extends CaptureProps {
	storageWarning: string | undefined;
	onError(): void;
}

export function BuiltInCamera({
	capture,
	isActive,
	storageWarning,
	onError,
	...barProps
}: BuiltInCameraProps): ReactElement {
	const { pages } = barProps;
	const { t } = useTranslation();
	const styles = useStyles();
	const { Viewfinder } = useDevice();
	const isFocused = useIsFocused();
	const isVisible = !useIsContentHidden() && isFocused;
	const cardSide = useNextCardSide(pages);
	const viewfinder = useRef<ViewfinderHandle>(null);
	const [isReady, setIsReady] = useState(false);
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [size, updateSize] = useLayoutSize();
	const isLandscape = size.width > size.height;
	const lastPage = pages.at(-1);
	const pageWarning = lastPage && getPageWarning(lastPage);
	if (isReady && !isVisible) setIsReady(false);

	const topRow = (
		<View style={styles.topRow}>
			<CloseButton style={styles.scrim} />
			<View style={[styles.scrim, styles.title]}>
				<Text
					role="heading"
					aria-live="polite"
					variant="label"
					isCentered
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				>
					{cardSide
						? t(`scan.card.titles.${cardSide}`)
						: t("scan.pageNumber", { number: pages.length + 1 })}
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
	);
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
				<SafeAreaView style={[styles.controls, isLandscape && styles.row]}>
					<View style={styles.mainColumn}>
						{topRow}
						{storageWarning && <Warning message={storageWarning} />}
						{pageWarning && (
							<Warning
								message={t("scan.camera.pageWarning", { number: pages.length, pageWarning })}
							/>
						)}
						<View style={styles.modes}>
							<ModePicker />
						</View>
					</View>
					<ShutterBar
						{...barProps}
						isLandscape={isLandscape}
						isReady={isReady}
						isBusy={capture.isShutterBusy}
						onTakePhoto={() => viewfinder.current && capture.takePhoto(viewfinder.current)}
					/>
				</SafeAreaView>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	screen: { flex: 1, backgroundColor: colors.page },
	controls: { flex: 1, gap: SPACING.md, padding: SPACING.md },
	row: { flexDirection: "row" },
	mainColumn: { flex: 1, gap: SPACING.sm },
	scrim: { backgroundColor: colors.scrim },
	topRow: {
		flex: 1,
		flexDirection: "row",
		alignItems: "flex-start",
		justifyContent: "space-between",
		gap: SPACING.sm,
	},
	title: {
		flexShrink: 1,
		marginTop: 6,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
	},
	tools: { gap: SPACING.md },
	primary: { backgroundColor: colors.primary },
	modes: { width: "100%", maxWidth: 280, alignSelf: "center" },
}));

import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { PageThumbnail } from "@/components/scan/PageThumbnail";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePreference } from "@/hooks/preferences";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { useNextCardSide } from "../../hooks/useNextCardSide";
import type { CaptureProps } from "./types";

interface EndButtonProps {
	label: string;
	Icon: LucideIcon;
	variant: "primary" | "secondary";
	disabled: boolean;
	onPress(): void;
}

/** Shows `Icon` when enlarged text would not fit beside the shutter. */
function EndButton({ Icon, variant, ...buttonProps }: EndButtonProps): ReactElement {
	const styles = useStyles();
	return useWindowDimensions().fontScale > 1 ? (
		<IconButton {...buttonProps} Icon={Icon} style={styles[variant]} />
	) : (
		<Button {...buttonProps} variant={variant} />
	);
}

interface ShutterBarProps extends Omit<CaptureProps, "capture" | "isActive"> {
	isLandscape: boolean;
	isReady: boolean;
	/** Also disables Done, because closing the camera would drop the photo that it is taking. */
	isBusy: boolean;
	onTakePhoto(): void;
}

/** The last page with the page count, the shutter, and the button that ends the capture. */
export function ShutterBar({
	pages,
	isLandscape,
	isReady,
	isBusy,
	onTakePhoto,
	onShowPages,
	onSkipCardBack,
	onDone,
}: ShutterBarProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const [mode] = usePreference("scanMode");
	const cardSide = useNextCardSide(pages);
	const layout = isLandscape ? landscapeStyles : portraitStyles;
	const lastPage = pages.at(-1);
	return (
		<View style={layout.bar}>
			<View style={layout.startCell}>
				{lastPage && (
					<Touchable
						aria-label={t("scan.camera.showPages")}
						accessibilityHint={t("common.pageCount", { count: pages.length })}
						onPress={onShowPages}
					>
						<PageThumbnail page={lastPage} width={48} height={66} showsPhotoFirst />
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
				isRepeatable={mode === "stack"}
				disabled={!isReady || isBusy}
				onPress={onTakePhoto}
				style={styles.shutterRing}
			>
				<View style={styles.shutter} />
			</Touchable>
			<View style={layout.endCell}>
				{lastPage && cardSide === "back" && (
					<EndButton
						label={t("scan.card.skip")}
						Icon={SkipForward}
						variant="secondary"
						disabled={isBusy}
						onPress={() => onSkipCardBack(lastPage.id)}
					/>
				)}
				{lastPage && cardSide !== "back" && (
					<EndButton
						label={t("common.done")}
						Icon={Check}
						variant="primary"
						disabled={isBusy}
						onPress={onDone}
					/>
				)}
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	primary: { backgroundColor: colors.primary },
	secondary: { backgroundColor: colors.control },
	badge: {
		position: "absolute",
		top: -10,
		right: -12,
		minWidth: 24,
		paddingHorizontal: SPACING.xs,
		paddingVertical: 2,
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
		backgroundColor: colors.scrim,
	},
	shutter: { flex: 1, borderRadius: RADIUS.circle, backgroundColor: colors.text },
}));

const portraitStyles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", paddingBottom: SPACING.sm },
	startCell: { flex: 1, alignItems: "flex-start" },
	endCell: { flex: 1, alignItems: "flex-end" },
});

// The shutter moves to the side, where it does not cover the page.
const landscapeStyles = StyleSheet.create({
	bar: { flexDirection: "column-reverse", alignItems: "center" },
	startCell: { flex: 1, justifyContent: "flex-end" },
	endCell: { flex: 1 },
});

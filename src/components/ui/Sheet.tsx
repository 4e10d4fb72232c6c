import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/theme/colorScheme";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { ModalLayer } from "./ModalLayer";
import { OverlayTitle } from "./OverlayTitle";
import { Touchable } from "./Touchable";

const ANIMATION = { duration: 180, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends PropsWithChildren {
	title: string;
	/** Uses `title` only as the accessible name. */
	isTitleHidden?: boolean;
	onClose(): void;
}

function SheetHandle(): ReactElement {
	const styles = useStyles();
	return <View style={styles.handle} />;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
	title,
	isTitleHidden = false,
	onClose,
	children,
}: SheetProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	// -1 when closed, 0 when open.
	const snapIndex = useSharedValue(-1);
	const scrimStyle = useAnimatedStyle(() => ({ opacity: snapIndex.get() + 1 }));
	useEffect(() => Keyboard.dismiss(), []);

	return (
		<ModalLayer label={title} onClose={onClose}>
			<Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
				<Touchable aria-label={t("common.close")} onPress={onClose} style={styles.fill} />
			</Animated.View>
			<BottomSheet
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				animatedIndex={snapIndex}
				animationConfigs={ANIMATION}
				enablePanDownToClose
				onClose={onClose}
				topInset={insets.top + TOUCH_SIZE}
				backgroundComponent={null}
				handleComponent={SheetHandle}
				style={styles.sheet}
			>
				<BottomSheetScrollView
					contentContainerStyle={{ paddingLeft: insets.left, paddingRight: insets.right }}
				>
					<View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
						{!isTitleHidden && (
							<View style={styles.title}>
								<OverlayTitle title={title} />
							</View>
						)}
						{children}
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</ModalLayer>
	);
}

const useStyles = createThemedStyles((colors) => ({
	fill: { flex: 1 },
	scrim: { backgroundColor: colors.scrim },
	sheet: {
		backgroundColor: colors.sheet,
		borderTopLeftRadius: RADIUS.control,
		borderTopRightRadius: RADIUS.control,
	},
	handle: {
		alignSelf: "center",
		width: 36,
		height: 4,
		marginVertical: 12,
		borderRadius: RADIUS.circle,
		backgroundColor: colors.muted,
	},
	content: {
		alignSelf: "center",
		width: "100%",
		maxWidth: MAX_CONTENT_WIDTH,
		paddingHorizontal: SPACING.lg,
	},
	title: { marginBottom: SPACING.sm },
}));

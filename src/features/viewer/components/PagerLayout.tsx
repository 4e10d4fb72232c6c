import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { PageStrip, type PageStripProps } from "./PageStrip";

// Below this height, as on a phone in landscape, the page needs the space of the strip.
const MIN_HEIGHT_WITH_STRIP = 360;

interface PagerLayoutProps extends PageStripProps, PropsWithChildren {
	/** Shown above the pager, which still displays whatever can be read. */
	damageMessage?: string;
}

/** Puts the position and the page strip below the pager in `children`. `pageCount` may be 0. */
export function PagerLayout({
	damageMessage,
	children,
	...stripProps
}: PagerLayoutProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isCompact, setIsCompact] = useState(false);
	const { pageCount, currentIndex } = stripProps;
	return (
		<View
			onLayout={({ nativeEvent }) =>
				setIsCompact(nativeEvent.layout.height < MIN_HEIGHT_WITH_STRIP)
			}
			style={styles.layout}
		>
			{damageMessage !== undefined && (
				<View role="alert" style={styles.warning}>
					<Text variant="label" tone="error" maxFontSizeMultiplier={1.5}>
						{damageMessage}
					</Text>
					<Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
						{t("viewer.damageAdvice")}
					</Text>
				</View>
			)}
			{children}
			{pageCount > 0 && (
				<Text variant="caption" tone="muted" isCentered aria-live="polite">
					{t("viewer.pagePosition", { pageNumber: currentIndex + 1, pageCount })}
				</Text>
			)}
			{pageCount > 1 && !isCompact && <PageStrip {...stripProps} />}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	layout: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
	warning: {
		gap: SPACING.xs,
		marginHorizontal: SPACING.lg,
		padding: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
}));

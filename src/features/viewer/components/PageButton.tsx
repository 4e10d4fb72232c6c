import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PageFrame } from "@/components/pages/PageFrame";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS } from "@/theme/tokens";
import type { Size } from "@/utils/size";

const OUTLINE_WIDTH = 2;

/** The space around the preview, in which the current page is outlined. */
export const PAGE_BUTTON_INSET = 5;

export interface PageListProps {
	pageCount: number;
	currentIndex: number;
	/** The page's number shows where this draws nothing. */
	renderPreview(pageIndex: number, size: Size): ReactNode;
	onSelect(pageIndex: number): void;
}

interface PageButtonProps extends PageListProps {
	pageIndex: number;
	previewSize: Size;
}

export function PageButton({
	pageIndex,
	previewSize,
	currentIndex,
	renderPreview,
	onSelect,
}: PageButtonProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const isCurrent = pageIndex === currentIndex;
	return (
		<Touchable
			aria-label={t("viewer.goToPage", { pageNumber: pageIndex + 1 })}
			accessibilityState={{ selected: isCurrent }}
			onPress={() => onSelect(pageIndex)}
			style={isCurrent ? styles.currentButton : styles.button}
		>
			<PageFrame size={previewSize}>
				<Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
					{pageIndex + 1}
				</Text>
				<View style={[StyleSheet.absoluteFill, styles.centered]}>
					{renderPreview(pageIndex, previewSize)}
				</View>
			</PageFrame>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	centered: { alignItems: "center", justifyContent: "center" },
	button: { padding: PAGE_BUTTON_INSET },
	currentButton: {
		padding: PAGE_BUTTON_INSET - OUTLINE_WIDTH,
		borderWidth: OUTLINE_WIDTH,
		borderColor: colors.link,
		borderRadius: RADIUS.page + PAGE_BUTTON_INSET,
	},
}));

import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LinkButton } from "@/components/ui/LinkButton";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { SPACING } from "@/theme/tokens";
import type { PageListProps } from "./PageButton";
import { PageStrip } from "./PageStrip";

// In a lower window, as on a phone in landscape, the page needs the space of the strip.
const MIN_WINDOW_HEIGHT_WITH_STRIP = 520;

export function PageFooter({
	onEditPages,
	...pageListProps
}: PageListProps & { onEditPages(): void }): ReactElement {
	const { t } = useTranslation();
	const { height } = useWindowDimensions();
	const { pageCount, currentIndex } = pageListProps;
	return (
		<>
			<View style={styles.row}>
				<Text
					variant="caption"
					tone="muted"
					aria-live="polite"
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
					style={styles.position}
				>
					{pageCount > 0 && t("viewer.pagePosition", { pageNumber: currentIndex + 1, pageCount })}
				</Text>
				<LinkButton label={t("viewer.editPages")} Icon={Layers} onPress={onEditPages} />
			</View>
			{pageCount > 1 && height >= MIN_WINDOW_HEIGHT_WITH_STRIP && <PageStrip {...pageListProps} />}
		</>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
	},
	position: { flex: 1 },
});

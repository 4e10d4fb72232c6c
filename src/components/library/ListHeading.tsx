import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LinkButton } from "@/components/ui/LinkButton";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import type { Selection } from "@/hooks/ui/useSelection";
import { SPACING, TOUCH_SIZE } from "@/theme/tokens";

interface ListHeadingProps extends PropsWithChildren {
	title: string;
	/** Adds the button that starts this selection. */
	selection?: Selection;
}

/** A heading, followed by the actions in `children`. */
export function ListHeading({ title, selection, children }: ListHeadingProps): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={styles.row}>
			<Text
				role="heading"
				aria-live="polite"
				variant="label"
				maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				style={styles.title}
			>
				{title}
			</Text>
			{selection?.selectedIds === null && (
				<LinkButton label={t("library.list.select")} onPress={selection.startSelection} />
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
	},
	title: { flex: 1 },
});

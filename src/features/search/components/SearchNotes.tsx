import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { useReadingProgress } from "@/hooks/texts";
import { SPACING } from "@/theme/tokens";

function Note({ text }: { text: string }): ReactElement {
	return (
		<Text
			variant="caption"
			tone="muted"
			maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
			style={styles.note}
		>
			{text}
		</Text>
	);
}

export function ApproximateNote(): ReactElement {
	const { t } = useTranslation();
	return <Note text={t("text.search.approximate")} />;
}

/** Says that the results may be incomplete. */
export function UnreadPagesNote(): ReactElement | null {
	const { t } = useTranslation();
	const progress = useReadingProgress();
	const count = progress ? progress.totalCount - progress.readCount : 0;
	return count > 0 ? <Note text={t("text.search.unreadPages", { count })} /> : null;
}

const styles = StyleSheet.create({
	note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useDescribeLocation } from "@/hooks/folders";
import type { SuggestionState } from "@/hooks/suggestions";
import { useIsReadingEnabled } from "@/hooks/texts";
import type { Suggestion } from "@/services/text/types";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING } from "@/theme/tokens";
import { formatDay } from "@/utils/format";

// Holds two lines at `MAX_CHROME_FONT_SCALE`.
const HEIGHT = 56;

interface SuggestionButtonProps {
	state: SuggestionState;
	onApply(suggestion: Suggestion): void;
}

/** Has the same height in every state, so that nothing moves when the suggestion arrives. */
export function SuggestionButton({ state, onApply }: SuggestionButtonProps): ReactElement | null {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const describeLocation = useDescribeLocation();
	const isReadingEnabled = useIsReadingEnabled();
	const { isPending, suggestion } = state;

	if (!isReadingEnabled) return null;
	if (isPending) {
		return (
			<View style={styles.row}>
				<ActivityIndicator aria-hidden color={colors.muted} />
				<Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
					{t("text.suggestion.reading")}
				</Text>
			</View>
		);
	}
	if (!suggestion) return <View style={styles.row} />;

	const { name, documentDate, location } = suggestion;
	const [title, ...details] = [
		name ?? (documentDate && formatDay(documentDate)),
		describeLocation(location).path,
	].filter(Boolean);
	return (
		<Touchable
			aria-label={t("text.suggestion.use", { suggestion: title })}
			accessibilityHint={details.join()}
			onPress={() => onApply(suggestion)}
			style={[styles.row, styles.button]}
		>
			<Sparkles size={ICON_SIZE.small} color={colors.link} />
			<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
				<View style={styles.text}>
					<Text variant="label" tone="link" numberOfLines={1} ellipsizeMode="middle">
						{title}
					</Text>
					<Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="head">
						{[t("text.suggestion.hint"), ...details].join(" · ")}
					</Text>
				</View>
			</MaxFontScaleContext>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		height: HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
	},
	button: { borderWidth: 1, borderColor: colors.link, borderRadius: RADIUS.control },
	text: { flex: 1 },
}));

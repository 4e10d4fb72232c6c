import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackButton } from "@/components/ui/BackButton";
import { MAX_CHROME_FONT_SCALE } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { useDescribeLocation } from "@/hooks/folders";
import type { DocumentLocation } from "@/services/library/types";
import { MAX_SEARCH_LENGTH } from "@/services/text/search/textQuery";
import { ICON_BUTTON_MARGIN, SPACING } from "@/theme/tokens";

interface SearchFieldProps {
	value: string;
	scope?: DocumentLocation;
	onChangeText(text: string): void;
}

export function SearchField({ value, scope, onChangeText }: SearchFieldProps): ReactElement {
	const { t } = useTranslation();
	const describeLocation = useDescribeLocation();
	const { category, folder } = describeLocation(scope ?? null);
	const name = (folder ?? category)?.name;
	return (
		<View style={styles.header}>
			<BackButton />
			<View style={styles.field}>
				<TextInput
					label={t("library.search.label")}
					placeholder={
						name ? t("text.search.placeholderIn", { name }) : t("library.search.placeholder")
					}
					Icon={Search}
					value={value}
					onChangeText={onChangeText}
					maxLength={MAX_SEARCH_LENGTH}
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
					autoFocus={value === ""}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingLeft: ICON_BUTTON_MARGIN,
		paddingRight: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	field: { flex: 1 },
});

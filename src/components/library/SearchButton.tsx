import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFieldStyles } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import type { DocumentLocation } from "@/services/library/types";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

interface SearchButtonProps {
	label: string;
	/** Limits the search to a category or a folder. */
	location?: DocumentLocation;
	disabled?: boolean;
}

/** Looks like a search field, and opens the Search screen. */
export function SearchButton({ label, location, disabled }: SearchButtonProps): ReactElement {
	const { t } = useTranslation();
	const hasLargeText = useHasLargeText();
	const colors = useColors();
	const styles = useStyles();
	const fieldStyles = useFieldStyles();
	const navigation = useNavigation();
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			onPress={() => navigation.navigate("Search", { location })}
			style={[fieldStyles.control, styles.button]}
		>
			<Search size={ICON_SIZE.small} color={colors.muted} />
			<Text tone="muted" numberOfLines={1} style={fieldStyles.value}>
				{hasLargeText ? t("library.search.shortLabel") : label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	button: { marginHorizontal: SPACING.lg, borderColor: colors.control },
}));

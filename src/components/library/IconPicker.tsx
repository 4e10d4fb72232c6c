import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Field } from "@/components/ui/Field";
import { IconBadge } from "@/components/ui/IconBadge";
import { Touchable } from "@/components/ui/Touchable";
import { CATEGORY_ICON_NAMES, getCategoryAppearance } from "@/constants/categoryIcons";
import { COLORS, RADIUS, TOUCH_SIZE } from "@/constants/theme";

const ROW_COUNT = 2;

interface IconPickerProps {
	value: string;
	onChange(iconName: string): void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
	const { t } = useTranslation();
	const label = t("library.fields.icon");
	return (
		<Field label={label}>
			<ScrollView horizontal keyboardShouldPersistTaps="handled">
				<View role="radiogroup" aria-label={label} style={styles.grid}>
					{CATEGORY_ICON_NAMES.map((iconName) => (
						<Touchable
							key={iconName}
							role="radio"
							aria-label={t(`library.icons.${iconName}`)}
							aria-checked={iconName === value}
							onPress={() => onChange(iconName)}
							style={[styles.option, iconName === value && styles.selectedOption]}
						>
							<IconBadge {...getCategoryAppearance(iconName)} />
						</Touchable>
					))}
				</View>
			</ScrollView>
		</Field>
	);
}

const styles = StyleSheet.create({
	grid: {
		width: Math.ceil(CATEGORY_ICON_NAMES.length / ROW_COUNT) * TOUCH_SIZE,
		height: ROW_COUNT * TOUCH_SIZE,
		flexWrap: "wrap",
	},
	option: {
		width: TOUCH_SIZE,
		height: TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.circle,
	},
	selectedOption: { borderWidth: 2, borderColor: COLORS.text },
});

import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Field } from "@/components/ui/Field";
import { IconBadge } from "@/components/ui/IconBadge";
import { Touchable } from "@/components/ui/Touchable";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, TOUCH_SIZE } from "@/theme/tokens";
import { CATEGORY_ICON_NAMES, getCategoryAppearance } from "./categoryIcons";

const ROW_COUNT = 2;
const MIN_COLUMN_WIDTH = TOUCH_SIZE + 2;
const COLUMN_COUNT = Math.ceil(CATEGORY_ICON_NAMES.length / ROW_COUNT);

interface IconPickerProps {
	value: string;
	onChange(iconName: string): void;
}

/** Cuts the last visible column in half, which shows that the grid scrolls. */
function getColumnWidth(visibleWidth: number): number {
	const visibleColumnCount = Math.round(visibleWidth / MIN_COLUMN_WIDTH) - 0.5;
	return Math.max(TOUCH_SIZE, visibleWidth / visibleColumnCount);
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const label = t("library.fields.icon");
	const scrollRef = useRef<ScrollView>(null);
	const [{ width: visibleWidth }, updateSize] = useLayoutSize();
	const columnWidth = getColumnWidth(visibleWidth);

	function centerSelectedIcon(): void {
		const iconNames: readonly string[] = CATEGORY_ICON_NAMES;
		const columnIndex = Math.floor(iconNames.indexOf(value) / ROW_COUNT);
		const x = (columnIndex - Math.floor(visibleWidth / columnWidth / 2)) * columnWidth;
		scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
	}

	return (
		<Field label={label}>
			<ScrollView
				ref={scrollRef}
				horizontal
				onLayout={updateSize}
				onContentSizeChange={centerSelectedIcon}
				keyboardShouldPersistTaps="handled"
			>
				<View
					role="radiogroup"
					aria-label={label}
					style={[styles.grid, { width: COLUMN_COUNT * columnWidth }]}
				>
					{CATEGORY_ICON_NAMES.map((iconName) => (
						<Touchable
							key={iconName}
							role="radio"
							isRepeatable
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

const useStyles = createThemedStyles((colors) => ({
	grid: {
		alignContent: "space-around",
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
	selectedOption: { borderWidth: 2, borderColor: colors.text },
}));

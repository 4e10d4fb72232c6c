import Delete from "lucide-react-native/icons/delete";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING } from "@/theme/tokens";

const DIGIT_ROWS = ["123", "456", "789"];

interface KeypadProps {
	keySize: number;
	rowGap: number;
	isDisabled: boolean;
	onDigit(digit: string): void;
	onDelete(): void;
}

function Key({ size, ...touchableProps }: TouchableProps & { size: number }): ReactElement {
	const styles = useStyles();
	return (
		<Touchable
			isRepeatable
			{...touchableProps}
			style={[styles.key, { width: size, height: size }]}
			pressedStyle={styles.pressedKey}
		/>
	);
}

export function Keypad({
	keySize,
	rowGap,
	isDisabled,
	onDigit,
	onDelete,
}: KeypadProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const keyProps = { size: keySize, hitSlop: rowGap / 2, disabled: isDisabled };

	function renderDigit(digit: string): ReactElement {
		return (
			<Key key={digit} {...keyProps} aria-label={digit} onPress={() => onDigit(digit)}>
				<Text variant="figure" selectable={false} maxFontSizeMultiplier={1.3} style={styles.digit}>
					{digit}
				</Text>
			</Key>
		);
	}

	return (
		<View style={{ rowGap }}>
			{DIGIT_ROWS.map((digits) => (
				<View key={digits} style={styles.row}>
					{Array.from(digits, renderDigit)}
				</View>
			))}
			<View style={styles.row}>
				{renderDigit("0")}
				<Key {...keyProps} aria-label={t("lock.deleteDigit")} onPress={onDelete}>
					<Delete size={ICON_SIZE.regular} color={colors.text} />
				</Key>
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: { flexDirection: "row", justifyContent: "flex-end", gap: SPACING.lg },
	key: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.circle,
		backgroundColor: colors.panel,
	},
	pressedKey: { backgroundColor: colors.outline },
	digit: { fontSize: 30, lineHeight: 36 },
}));

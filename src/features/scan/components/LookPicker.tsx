import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { PageLook } from "@/services/scan/imaging/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";

const LOOKS: PageLook[] = ["color", "gray", "blackWhite", "original"];

interface LookPickerProps {
	value: PageLook;
	onChange(look: PageLook): void;
}

export function LookPicker({ value, onChange }: LookPickerProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View role="radiogroup" aria-label={t("scan.review.look")} style={styles.track}>
			{LOOKS.map((look) => (
				<Touchable
					key={look}
					role="radio"
					aria-checked={look === value}
					onPress={() => onChange(look)}
					style={[styles.segment, look === value && styles.selectedSegment]}
				>
					<Text variant="label" tone={look === value ? "text" : "muted"}>
						{t(`scan.looks.${look}`)}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		marginTop: SPACING.xs,
		borderRadius: RADIUS.control,
		backgroundColor: colors.panel,
	},
	segment: {
		flexGrow: 1,
		minWidth: "18%",
		minHeight: TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACING.xs,
		borderWidth: SPACING.xs,
		borderColor: colors.panel,
		borderRadius: RADIUS.control,
	},
	selectedSegment: { backgroundColor: colors.control },
}));

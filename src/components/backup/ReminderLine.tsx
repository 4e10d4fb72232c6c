import CloudAlert from "lucide-react-native/icons/cloud-alert";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";

export interface ReminderAction {
	label: string;
	isBusy?: boolean;
	onPress(): void;
}

interface ReminderLineProps {
	message: string;
	action: ReminderAction;
	onDismiss(): void;
}

export function ReminderLine({ message, action, onDismiss }: ReminderLineProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	return (
		<View style={styles.line}>
			<Touchable
				aria-label={`${action.label}, ${message}`}
				aria-busy={action.isBusy}
				onPress={() => !action.isBusy && action.onPress()}
				style={styles.action}
			>
				{!hasLargeText && <CloudAlert size={ICON_SIZE.small} color={colors.warning} />}
				<View style={styles.text}>
					<Text variant="caption" tone="muted">
						{message}
					</Text>
					<Text variant="label" tone={action.isBusy ? "muted" : "link"}>
						{action.label}
					</Text>
				</View>
			</Touchable>
			<IconButton
				label={t("backup.reminder.dismiss")}
				Icon={X}
				tone="muted"
				iconSize={ICON_SIZE.small}
				onPress={() => onDismiss()}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	line: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	action: {
		flex: 1,
		minHeight: TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingLeft: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	text: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: SPACING.sm,
	},
}));

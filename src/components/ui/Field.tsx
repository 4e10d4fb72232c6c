import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRevealOnError } from "@/hooks/ui/useScrollToError";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { Text } from "./Text";

export interface FieldProps {
	label: string;
	isOptional?: boolean;
	errorMessage?: string;
}

/** Shows the label above a control and its error below. */
export function Field({
	label,
	isOptional,
	errorMessage,
	children,
}: PropsWithChildren<FieldProps>): ReactElement {
	const { t } = useTranslation();
	const fieldStyles = useFieldStyles();
	const viewRef = useRevealOnError(errorMessage !== undefined);
	return (
		<View ref={viewRef} style={fieldStyles.field}>
			<Text variant="label">
				{label}
				{isOptional && <Text variant="caption" tone="muted">{` ${t("common.optional")}`}</Text>}
			</Text>
			{children}
			{errorMessage !== undefined && (
				<Text role="alert" aria-live="polite" variant="caption" tone="error">
					{errorMessage}
				</Text>
			)}
		</View>
	);
}

export const useFieldStyles = createThemedStyles((colors) => ({
	field: { gap: SPACING.sm },
	control: {
		minHeight: TOUCH_SIZE + 2,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		borderWidth: 1,
		borderColor: colors.outline,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	invalid: { borderColor: colors.error },
	value: { flex: 1 },
}));

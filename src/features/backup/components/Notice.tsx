import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, type TextTone } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

export interface NoticeProps {
	Icon: LucideIcon;
	/** The color of the icon. */
	tone?: TextTone;
	title: string;
	/** Shown more prominently than `details`. */
	message?: string;
	details?: string[];
}

/** A message that aligns with the `Row` components around it. */
export function Notice({
	Icon,
	tone = "muted",
	title,
	message,
	details = [],
}: NoticeProps): ReactElement {
	const colors = useColors();
	const hasLargeText = useHasLargeText();
	return (
		<View accessible style={styles.notice}>
			{!hasLargeText && <Icon size={ICON_SIZE.regular} color={colors[tone]} />}
			<View style={styles.text}>
				<Text tone={tone === "error" ? "error" : "text"}>{title}</Text>
				{message !== undefined && <Text variant="caption">{message}</Text>}
				{details.map((detail) => (
					<Text key={detail} variant="caption" tone="muted">
						{detail}
					</Text>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
});

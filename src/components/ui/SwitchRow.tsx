import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, Switch } from "react-native";
import { useColors } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { InertView } from "./InertView";
import { Row } from "./Row";

interface SwitchRowProps {
	label: string;
	detail: string;
	Icon: LucideIcon;
	value: boolean;
	disabled?: boolean;
	onChange(value: boolean): void;
}

/** A settings row that is one switch over its whole width. */
export function SwitchRow({
	label,
	detail,
	Icon,
	value,
	disabled,
	onChange,
}: SwitchRowProps): ReactElement {
	const colors = useColors();
	return (
		<Row
			role="switch"
			aria-checked={value}
			disabled={disabled}
			label={label}
			detail={detail}
			Icon={Icon}
			trailing={
				<InertView isInert style={styles.indicator}>
					<Switch
						value={value}
						focusable={false}
						trackColor={{ false: colors.outline, true: colors.primary }}
						thumbColor={colors.onFill}
					/>
				</InertView>
			}
			onPress={() => onChange(!value)}
		/>
	);
}

const styles = StyleSheet.create({
	indicator: { alignItems: "flex-start", paddingVertical: SPACING.xs },
});

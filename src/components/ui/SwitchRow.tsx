import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, Switch } from "react-native";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { COLORS, ICON_SIZE } from "@/theme/tokens";
import { InertView } from "./InertView";
import { Row } from "./Row";

const SWITCH_COLORS = {
	trackColor: { false: COLORS.outline, true: COLORS.primary },
	thumbColor: COLORS.text,
	// react-native-web's name for the thumb color of a switch that is on.
	activeThumbColor: COLORS.text,
};

interface SwitchRowProps {
	label: string;
	detail: string;
	Icon: LucideIcon;
	value: boolean;
	onChange(value: boolean): void;
}

/** A settings row that is one switch over its whole width. */
export function SwitchRow({ label, detail, Icon, value, onChange }: SwitchRowProps): ReactElement {
	const hasLargeText = useHasLargeText();
	return (
		<Row
			role="switch"
			aria-checked={value}
			label={label}
			detail={detail}
			leading={!hasLargeText && <Icon size={ICON_SIZE.regular} color={COLORS.muted} />}
			trailing={
				<InertView isInert style={styles.indicator}>
					<Switch value={value} focusable={false} {...SWITCH_COLORS} />
				</InertView>
			}
			onPress={() => onChange(!value)}
		/>
	);
}

const styles = StyleSheet.create({
	indicator: { pointerEvents: "none" },
});

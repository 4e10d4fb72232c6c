import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/colorScheme";
import type { ColorName } from "@/theme/palettes";
import { RADIUS } from "@/theme/tokens";

const BACKGROUND_ALPHA_HEX = "26";

interface IconBadgeProps {
	Icon: LucideIcon;
	tint: ColorName;
	size?: number;
}

export function IconBadge({ Icon, tint, size = 40 }: IconBadgeProps): ReactElement {
	const colors = useColors();
	const backgroundColor = colors[tint] + BACKGROUND_ALPHA_HEX;
	return (
		<View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
			<Icon size={size * 0.55} color={colors[tint]} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.circle },
});

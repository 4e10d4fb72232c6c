import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/tokens";

const BACKGROUND_ALPHA_HEX = "26";

interface IconBadgeProps {
	Icon: LucideIcon;
	/** A six-digit hexadecimal color. */
	tint: string;
	size?: number;
}

export function IconBadge({ Icon, tint, size = 40 }: IconBadgeProps): ReactElement {
	const backgroundColor = tint + BACKGROUND_ALPHA_HEX;
	return (
		<View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
			<Icon size={size * 0.55} color={tint} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.circle },
});

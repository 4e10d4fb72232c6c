import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import type { Point } from "@/services/scan/geometry";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

export const DIRECTIONS = {
	left: { x: -1, y: 0, Icon: ArrowLeft },
	up: { x: 0, y: -1, Icon: ArrowUp },
	down: { x: 0, y: 1, Icon: ArrowDown },
	right: { x: 1, y: 0, Icon: ArrowRight },
};

export type Direction = keyof typeof DIRECTIONS;

export const DIRECTION_NAMES = Object.keys(DIRECTIONS) as Direction[];

/** Moves the selected corner without a drag. */
export function DirectionPad({ onStep }: { onStep(direction: Point): void }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.pad}>
			{DIRECTION_NAMES.map((direction) => (
				<IconButton
					key={direction}
					label={t(`scan.directions.${direction}`)}
					Icon={DIRECTIONS[direction].Icon}
					isRepeatable
					onPress={() => onStep(DIRECTIONS[direction])}
				/>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	pad: {
		flexDirection: "row",
		justifyContent: "space-evenly",
		marginTop: SPACING.xs,
		borderRadius: RADIUS.control,
		backgroundColor: colors.panel,
	},
}));

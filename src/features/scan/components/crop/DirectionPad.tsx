import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, TOUCH_SIZE } from "@/theme/tokens";

export const DIRECTIONS = {
	left: { x: -1, y: 0, Icon: ArrowLeft },
	up: { x: 0, y: -1, Icon: ArrowUp },
	down: { x: 0, y: 1, Icon: ArrowDown },
	right: { x: 1, y: 0, Icon: ArrowRight },
};

export type Direction = keyof typeof DIRECTIONS;

export const DIRECTION_NAMES = Object.keys(DIRECTIONS) as Direction[];

/** Moves the selected corner without a drag. */
export function DirectionPad({ onStep }: { onStep(direction: Direction): void }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.pad}>
			{DIRECTION_NAMES.map((direction) => (
				<IconButton
					key={direction}
					label={t(`scan.directions.${direction}`)}
					Icon={DIRECTIONS[direction].Icon}
					onPress={() => onStep(direction)}
				/>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	pad: {
		position: "absolute",
		top: "50%",
		alignSelf: "center",
		flexDirection: "row",
		marginTop: -TOUCH_SIZE / 2,
		borderRadius: RADIUS.control,
		backgroundColor: colors.control,
	},
}));

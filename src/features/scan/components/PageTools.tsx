import RotateCw from "lucide-react-native/icons/rotate-cw";
import { Children, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { SPACING } from "@/theme/tokens";

/** A row of equally wide tools: Rotate, followed by the `ToolbarButton`s in `children`. */
export function PageTools({
	onRotate,
	children,
}: PropsWithChildren<{ onRotate(): void }>): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={styles.row}>
			<View style={styles.cell}>
				<ToolbarButton
					label={t("scan.review.rotate")}
					Icon={RotateCw}
					isRepeatable
					onPress={onRotate}
				/>
			</View>
			{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", paddingHorizontal: SPACING.sm },
	cell: { flex: 1 },
});

import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DocumentItemProps } from "@/components/library/DocumentRow";
import { DocumentThumbnail } from "@/components/library/DocumentThumbnail";
import { describeDocument } from "@/components/library/documentDetails";
import { ItemName } from "@/components/library/ItemName";
import { getPressProps } from "@/components/library/itemActions";
import { SelectionMark } from "@/components/library/SelectionMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { DateField } from "@/services/library/documentFilters";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";

interface DocumentTileProps extends DocumentItemProps {
	dateField: DateField;
}

export function DocumentTile({
	document,
	dateField,
	actions,
	isSelected,
}: DocumentTileProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const { pages, date } = describeDocument(document, dateField, t);
	return (
		<View>
			<Touchable
				aria-label={[document.name, pages, date].join(", ")}
				{...getPressProps({ item: document, actions, isSelected })}
			>
				<DocumentThumbnail path={document.thumbnailPath} isLarge />
				<View style={styles.text}>
					<ItemName name={document.name} variant="caption" />
					<Text variant="caption" tone="muted">
						{date}
					</Text>
				</View>
				{isSelected !== undefined && (
					<View style={styles.corner}>
						<SelectionMark isSelected={isSelected} />
					</View>
				)}
			</Touchable>
			{isSelected === undefined && (
				<Touchable
					aria-label={t("library.list.moreActions", { name: document.name })}
					onPress={() => actions.openMenu(document)}
					style={styles.corner}
				>
					<View style={styles.menuIcon}>
						<EllipsisVertical size={16} color={colors.onFill} />
					</View>
				</Touchable>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	text: { marginTop: SPACING.sm },
	corner: {
		position: "absolute",
		top: 0,
		right: 0,
		width: TOUCH_SIZE,
		height: TOUCH_SIZE,
		alignItems: "flex-end",
		padding: 6,
	},
	menuIcon: { padding: SPACING.xs, borderRadius: RADIUS.circle, backgroundColor: colors.scrim },
}));

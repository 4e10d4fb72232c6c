import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { createThemedStyles } from "@/theme/colorScheme";
import { ICON_BUTTON_MARGIN, ICON_SIZE, SPACING } from "@/theme/tokens";
import { ItemName } from "./ItemName";
import { getPressProps, type ItemProps } from "./itemActions";
import { SelectionMark } from "./SelectionMark";
import { SwipeActions } from "./SwipeActions";

interface ListRowProps<Item> extends ItemProps<Item> {
	/** The parts of the second line. */
	details: string[];
	/** Follows the name in the accessible name. Defaults to `details`. */
	spokenDetails?: string[];
	leading: ReactNode;
	/** The parts of the name that match it are highlighted. */
	searchText?: string;
	/** Shown below the details. */
	snippet?: ReactNode;
}

export function ListRow<Item extends { id: string; name: string }>({
	item,
	details,
	spokenDetails,
	leading,
	searchText,
	snippet,
	isSelected,
	actions,
}: ListRowProps<Item>): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const hasLargeText = useHasLargeText();
	const isSelecting = isSelected !== undefined;
	const pressProps = getPressProps({ item, actions, isSelected });

	return (
		<SwipeActions
			itemId={item.id}
			isEnabled={!isSelecting}
			onRename={() => actions.renameItem(item)}
			onDelete={() => actions.deleteItem(item)}
		>
			{(isSwiped) => (
				<View style={styles.row}>
					<Touchable
						aria-label={[item.name, ...(spokenDetails ?? details)].join(", ")}
						{...(!isSwiped && pressProps)}
						style={styles.summary}
					>
						{leading}
						<View style={styles.text}>
							<ItemName name={item.name} searchText={searchText} />
							<Text variant="caption" tone="muted" numberOfLines={hasLargeText ? undefined : 2}>
								{details.join(hasLargeText ? "\n" : " · ")}
							</Text>
							{snippet}
						</View>
						{isSelecting && <SelectionMark isSelected={isSelected} />}
					</Touchable>
					{!isSelecting && (
						<IconButton
							label={t("library.list.moreActions", { name: item.name })}
							Icon={EllipsisVertical}
							tone="muted"
							iconSize={ICON_SIZE.small}
							onPress={() => !isSwiped && actions.openMenu(item)}
							style={styles.menuButton}
						/>
					)}
				</View>
			)}
		</SwipeActions>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: SPACING.lg,
		borderBottomWidth: 1,
		borderBottomColor: colors.divider,
	},
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: 12,
	},
	text: { flex: 1 },
	// As wide as the selection mark and its gap, so that selecting wraps no name differently.
	menuButton: { marginLeft: SPACING.xs, marginRight: -ICON_BUTTON_MARGIN },
}));

import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { splitByMatches } from "@/services/library/searchTerms";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_BUTTON_MARGIN, ICON_SIZE, SPACING } from "@/theme/tokens";
import { SwipeActions } from "./SwipeActions";

/** What the user can do with a row's item. */
export interface RowActions<Item> {
	openItem(item: Item): void;
	openMenu(item: Item): void;
	renameItem(item: Item): void;
	deleteItem(item: Item): void;
	toggleSelection?(item: Item): void;
}

interface ListRowProps<Item> {
	item: Item;
	/** The parts of the second line. */
	details: string[];
	/** Follows the name in the accessible name. Defaults to `details`. */
	spokenDetails?: string[];
	leading: ReactNode;
	/** The parts of the name that match it are highlighted. */
	searchText?: string;
	/** Undefined outside selection mode. */
	isSelected?: boolean;
	actions: RowActions<Item>;
}

function highlightMatches(name: string, searchText: string): ReactNode {
	return splitByMatches(name, searchText).map(({ text, startIndex, isMatch }) =>
		isMatch ? (
			<Text key={startIndex} variant="strong" tone="link">
				{text}
			</Text>
		) : (
			text
		),
	);
}

export function ListRow<Item extends { id: string; name: string }>({
	item,
	details,
	spokenDetails = details,
	leading,
	searchText,
	isSelected,
	actions,
}: ListRowProps<Item>): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const isSelecting = isSelected !== undefined;
	const handlePress = isSelecting ? actions.toggleSelection : actions.openItem;
	const handleLongPress = actions.toggleSelection ?? actions.openMenu;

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
						role={isSelecting ? "checkbox" : "button"}
						aria-label={[item.name, ...spokenDetails].join(", ")}
						aria-checked={isSelected}
						onPress={() => !isSwiped && handlePress?.(item)}
						onLongPress={() => !isSwiped && handleLongPress(item)}
						style={styles.summary}
					>
						{leading}
						<View style={styles.text}>
							<Text numberOfLines={2}>
								{searchText ? highlightMatches(item.name, searchText) : item.name}
							</Text>
							<Text variant="caption" tone="muted" numberOfLines={2}>
								{details.join(" · ")}
							</Text>
						</View>
						{isSelected === true && <CircleCheck size={ICON_SIZE.regular} color={colors.link} />}
						{isSelected === false && <Circle size={ICON_SIZE.regular} color={colors.outline} />}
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
	menuButton: { marginRight: -ICON_BUTTON_MARGIN },
}));

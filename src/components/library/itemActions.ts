import type { TouchableProps } from "@/components/ui/Touchable";

/** What the user can do with the item of a row or a tile. */
export interface RowActions<Item> {
	openItem(item: Item): void;
	openMenu(item: Item): void;
	renameItem(item: Item): void;
	deleteItem(item: Item): void;
	toggleSelection?(item: Item): void;
}

export interface ItemProps<Item> {
	item: Item;
	actions: RowActions<Item>;
	/** Undefined outside selection mode. */
	isSelected?: boolean;
}

/** An item is a button that opens it, and in selection mode a check box. */
export function getPressProps<Item>({
	item,
	actions,
	isSelected,
}: ItemProps<Item>): TouchableProps {
	const isSelecting = isSelected !== undefined;
	return {
		role: isSelecting ? "checkbox" : "button",
		"aria-checked": isSelected,
		isRepeatable: isSelecting,
		onPress: () => (isSelecting ? actions.toggleSelection?.(item) : actions.openItem(item)),
		onLongPress: () => (actions.toggleSelection ?? actions.openMenu)(item),
	};
}

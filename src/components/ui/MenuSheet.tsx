import type { ReactElement } from "react";
import { Row, type RowProps } from "./Row";
import { Sheet, type SheetProps } from "./Sheet";

export interface MenuItem extends RowProps {
	onPress(): void;
}

interface MenuSheetProps extends SheetProps {
	items: MenuItem[];
}

/** A sheet of rows, followed by `children`. A press calls `onClose`, then the row's `onPress`. */
export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps): ReactElement {
	function selectItem(item: MenuItem): void {
		sheetProps.onClose();
		item.onPress();
	}
	return (
		<Sheet {...sheetProps}>
			{items.map((item) => (
				<Row key={item.id ?? item.label} {...item} onPress={() => selectItem(item)} />
			))}
			{children}
		</Sheet>
	);
}

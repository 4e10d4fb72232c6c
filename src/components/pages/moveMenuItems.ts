import { t } from "i18next";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import type { MenuItem } from "@/components/ui/MenuSheet";

/** Returns the menu items that move the page at `index` without a drag. */
export function listMoveMenuItems(
	index: number,
	pageCount: number,
	onMove: (targetIndex: number) => void,
): MenuItem[] {
	return [
		{ label: t("scan.pages.moveEarlier"), Icon: ArrowLeft, targetIndex: index - 1 },
		{ label: t("scan.pages.moveLater"), Icon: ArrowRight, targetIndex: index + 1 },
		{ label: t("scan.pages.moveToStart"), Icon: ArrowLeftToLine, targetIndex: 0 },
		{ label: t("scan.pages.moveToEnd"), Icon: ArrowRightToLine, targetIndex: pageCount - 1 },
	]
		.filter(
			({ targetIndex }) => targetIndex !== index && targetIndex >= 0 && targetIndex < pageCount,
		)
		.map(({ targetIndex, ...item }) => ({ ...item, onPress: () => onMove(targetIndex) }));
}

import FileDown from "lucide-react-native/icons/file-down";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Images from "lucide-react-native/icons/images";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Plus from "lucide-react-native/icons/plus";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useStartImport } from "@/hooks/imports";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useStartScan } from "@/hooks/useStartScan";
import type { DocumentLocation } from "@/services/library/types";
import { createThemedStyles } from "@/theme/colorScheme";
import { SPACING } from "@/theme/tokens";
import { NewFolderDialog } from "./FolderDialogs";
import { NewCategoryDialog } from "./NewCategoryDialog";

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.md;

interface AddButtonProps {
	/** Undefined on Home. */
	location?: DocumentLocation;
	/** A floating button beside "+", which takes over the primary color. */
	mainAction?: ReactNode;
}

/** The floating "+" button and its menu. */
export function AddButton({ location, mainAction }: AddButtonProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const [overlay, openOverlay] = useOverlay();
	const startScan = useStartScan();
	const startImport = useStartImport();

	function openMenu(): void {
		const items: MenuItem[] = [
			{ label: t("library.add.scan"), Icon: ScanLine, onPress: () => startScan(location) },
			{
				label: t("library.add.import"),
				Icon: FileDown,
				onPress: () => startImport("files", location),
			},
			{
				label: t("library.add.importPhotos"),
				Icon: Images,
				onPress: () => startImport("photos", location),
			},
		];
		if (!location) {
			const onPress = (): void => openOverlay(NewCategoryDialog, {});
			items.push({ label: t("library.add.newCategory"), Icon: LayoutGrid, onPress });
		} else if (location.folderId === null) {
			const onPress = (): void => openOverlay(NewFolderDialog, { categoryId: location.categoryId });
			items.push({ label: t("library.add.newFolder"), Icon: FolderPlus, onPress });
		}
		openOverlay(MenuSheet, { title: t("common.add"), isTitleHidden: true, items });
	}

	return (
		<View style={styles.buttons}>
			{mainAction}
			<IconButton
				label={t("common.add")}
				Icon={Plus}
				iconSize={28}
				tone={mainAction ? "text" : "onFill"}
				onPress={openMenu}
				style={[styles.button, mainAction ? styles.secondary : styles.primary]}
			/>
			{overlay}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	buttons: {
		position: "absolute",
		right: SPACING.lg,
		bottom: SPACING.md,
		flexDirection: "row",
		gap: 12,
	},
	button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
	primary: { backgroundColor: colors.primary },
	secondary: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.control },
}));

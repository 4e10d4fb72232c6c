import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PageCell } from "@/components/pages/PageCell";
import { PageGrid } from "@/components/pages/PageGrid";
import { PageThumbnail } from "@/components/scan/PageThumbnail";
import type { Size } from "@/utils/size";
import type { EditorPage } from "../hooks/useEditedPages";
import { PagePreviewImage } from "./PagePreviewImage";
import { VirtualPageGrid } from "./VirtualPageGrid";

/** The sortable grid mounts every cell at once. */
const MAX_SORTABLE_PAGE_COUNT = 40;

interface EditorGridProps {
	pages: EditorPage[];
	selectedIndex: number;
	onPressPage(page: EditorPage, index: number): void;
	onMovePage(page: EditorPage, targetIndex: number): void;
}

function RotatedThumbnail({ page, size }: { page: EditorPage; size: Size }): ReactElement {
	const isSideways = page.quarterTurns % 2 === 1;
	const contentSize = isSideways ? { width: size.height, height: size.width } : size;
	return (
		<View style={[styles.centered, size]}>
			<View style={[contentSize, { transform: [{ rotate: `${90 * page.quarterTurns}deg` }] }]}>
				{"preview" in page ? (
					<PagePreviewImage preview={page.preview} size={contentSize} />
				) : (
					<PageThumbnail page={page.scannedPage} {...contentSize} />
				)}
			</View>
		</View>
	);
}

export function EditorGrid({
	pages,
	selectedIndex,
	onPressPage,
	onMovePage,
}: EditorGridProps): ReactElement {
	if (pages.length <= MAX_SORTABLE_PAGE_COUNT) {
		return (
			<PageGrid
				pages={pages}
				selectedId={pages[selectedIndex]?.id}
				renderPage={(page, size) => <RotatedThumbnail page={page} size={size} />}
				onPressPage={onPressPage}
				onMovePage={onMovePage}
			/>
		);
	}
	return (
		<VirtualPageGrid
			pages={pages}
			focusedIndex={selectedIndex}
			renderCell={(page, index, size) => (
				<PageCell
					number={index + 1}
					thumbnailSize={size}
					isSelected={index === selectedIndex}
					warning={undefined}
					onPress={() => onPressPage(page, index)}
				>
					<RotatedThumbnail page={page} size={size} />
				</PageCell>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	centered: { alignItems: "center", justifyContent: "center" },
});

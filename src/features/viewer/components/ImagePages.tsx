import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { PagerHandle } from "@/device/media/types";
import { useServices } from "@/hooks/useServices";
import type { Page } from "@/services/library/types";
import { useIsPageDamaged } from "../hooks/useIsPageDamaged";
import { ImagePage } from "./ImagePage";
import { PagerLayout } from "./PagerLayout";
import { ZoomPager } from "./ZoomPager";

/** `pages` must not change while this is mounted. */
export function ImagePages({ pages }: { pages: Page[] }): ReactElement {
	const { t } = useTranslation();
	const { FileImage } = useServices().device;
	const pagerRef = useRef<PagerHandle>(null);
	const [currentIndex, setCurrentIndex] = useState(0);
	const isDamaged = useIsPageDamaged(pages[currentIndex]);
	return (
		<PagerLayout
			pageCount={pages.length}
			currentIndex={currentIndex}
			damageMessage={isDamaged ? t("viewer.damagedPage") : undefined}
			renderPreview={(pageIndex, size) => (
				<FileImage
					path={pages[pageIndex].filePath}
					enforceEarlyResizing
					priority="low"
					style={size}
				/>
			)}
			onSelect={(pageIndex) => pagerRef.current?.showPage(pageIndex)}
		>
			<ZoomPager
				ref={pagerRef}
				pageCount={pages.length}
				renderPage={(pageIndex, bounds) => <ImagePage page={pages[pageIndex]} bounds={bounds} />}
				onPageChange={setCurrentIndex}
			/>
		</PagerLayout>
	);
}

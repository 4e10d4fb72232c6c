import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipField } from "@/components/ui/ChipField";
import { useDescribeLocation, useRecentLocations } from "@/hooks/folders";
import { getParentId } from "@/services/library/locations";
import type { DocumentLocation } from "@/services/library/types";
import { getCategoryAppearance } from "./categoryIcons";

interface RecentDestinationsProps {
	onSelect(location: DocumentLocation): void;
}

/** Sets the category and the folder in one tap. */
export function RecentDestinations({ onSelect }: RecentDestinationsProps): ReactElement | null {
	const { t } = useTranslation();
	const describeLocation = useDescribeLocation();
	const locations = useRecentLocations();
	if (locations.length === 0) return null;
	return (
		<ChipField label={t("library.fields.recent")}>
			{locations.map((location) => {
				const { category, folder, path } = describeLocation(location);
				return (
					category && (
						<Chip
							key={getParentId(location)}
							label={(folder ?? category).name}
							aria-label={t("library.fields.fileUnder", { path })}
							onPress={() => onSelect(location)}
							{...getCategoryAppearance(category.icon)}
						/>
					)
				);
			})}
		</ChipField>
	);
}

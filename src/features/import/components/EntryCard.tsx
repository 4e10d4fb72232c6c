import FolderIcon from "lucide-react-native/icons/folder";
import X from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DestinationFields } from "@/components/library/DestinationFields";
import { DocumentDateField } from "@/components/library/DocumentDateField";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useDescribeLocation } from "@/hooks/folders";
import type { DocumentLocation } from "@/services/library/types";
import { ICON_BUTTON_MARGIN, SPACING } from "@/theme/tokens";
import { formatDay } from "@/utils/format";
import type { EntryChoices, UnsavedEntry } from "../hooks/useImportEntries";
import { EntrySummary } from "./EntrySummary";

interface EntryCardProps extends PropsWithChildren {
	entry: UnsavedEntry;
	commonDestination: DocumentLocation | null;
	onChange(choices: EntryChoices): void;
	onRemove(): void;
}

/** One of several picked files. `children` is its name field. */
export function EntryCard({
	entry,
	commonDestination,
	onChange,
	onRemove,
	children,
}: EntryCardProps): ReactElement {
	const { t } = useTranslation();
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	const { fileName, ownDestination, documentDate } = entry;
	const destination = ownDestination ?? commonDestination;
	const path = useDescribeLocation()(destination).path || t("library.fields.chooseCategory");

	function resetDestination(): void {
		onChange({ ownDestination: undefined });
		setIsDialogOpen(false);
	}

	return (
		<Section>
			<EntrySummary entry={entry}>
				<IconButton
					label={t("importing.remove", { fileName })}
					Icon={X}
					tone="muted"
					onPress={onRemove}
					style={styles.removeButton}
				/>
			</EntrySummary>
			<View style={styles.fields}>{children}</View>
			<Row
				label={path}
				detail={documentDate && formatDay(documentDate)}
				aria-label={t("importing.destinationOf", { fileName })}
				accessibilityHint={path}
				Icon={FolderIcon}
				hasChevron
				onPress={() => setIsDialogOpen(true)}
			/>
			{isDialogOpen && (
				<Dialog
					title={t("importing.destinationOf", { fileName })}
					buttons={<Button label={t("common.done")} onPress={() => setIsDialogOpen(false)} />}
					onClose={() => setIsDialogOpen(false)}
				>
					<DestinationFields
						value={destination}
						onChange={(location) => onChange({ ownDestination: location })}
					/>
					{ownDestination && (
						<Button
							label={t("importing.useCommonDestination")}
							variant="secondary"
							onPress={resetDestination}
						/>
					)}
					<DocumentDateField
						value={documentDate}
						onChange={(date) => onChange({ documentDate: date })}
					/>
				</Dialog>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	fields: { gap: SPACING.sm },
	removeButton: { marginRight: -ICON_BUTTON_MARGIN },
});

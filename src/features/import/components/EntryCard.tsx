import FolderIcon from "lucide-react-native/icons/folder";
import X from "lucide-react-native/icons/x";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DestinationFields } from "@/components/library/DestinationFields";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useDescribeLocation } from "@/hooks/useDescribeLocation";
import type { ImportEntry } from "@/services/import/types";
import type { DocumentLocation } from "@/services/library/types";
import { ICON_BUTTON_MARGIN } from "@/theme/tokens";
import { EntrySummary } from "./EntrySummary";

interface EntryCardProps extends PropsWithChildren {
	entry: ImportEntry;
	commonDestination: DocumentLocation | null;
	/** Overrides `commonDestination`. */
	ownDestination?: DocumentLocation;
	onDestinationChange(ownDestination?: DocumentLocation): void;
	onRemove(): void;
}

/** One of several picked files. `children` is its name field. */
export function EntryCard({
	entry,
	commonDestination,
	ownDestination,
	onDestinationChange,
	onRemove,
	children,
}: EntryCardProps): ReactElement {
	const { t } = useTranslation();
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	const destination = ownDestination ?? commonDestination;
	const path = useDescribeLocation()(destination).path || t("library.fields.chooseCategory");
	const { fileName } = entry;

	function resetDestination(): void {
		onDestinationChange(undefined);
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
			{children}
			<Row
				label={path}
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
					<DestinationFields value={destination} onChange={onDestinationChange} />
					{ownDestination && (
						<Button
							label={t("importing.useCommonDestination")}
							variant="secondary"
							onPress={resetDestination}
						/>
					)}
				</Dialog>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	removeButton: { marginRight: -ICON_BUTTON_MARGIN },
});

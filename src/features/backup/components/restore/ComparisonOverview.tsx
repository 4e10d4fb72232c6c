import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { hasGaps, listMissingDocuments } from "@/services/backup/restore/selectors";
import type { BackupChoice, Comparison } from "@/services/backup/restore/types";
import { BackupCard } from "../BackupCard";
import { Notice } from "../Notice";
import { ComparisonList } from "./ComparisonList";
import { describeGaps } from "./describeComparison";

// On a shorter screen, three fixed buttons would leave too little room for the list.
const MIN_HEIGHT_FOR_FIXED_BUTTONS = 640;

interface ComparisonOverviewProps {
	backup: BackupChoice;
	comparison: Comparison;
	/** Precedes everything else. */
	notice: ReactNode;
	onAddMissing(): void;
	onChoose(): void;
	onReplace(): void;
}

export function ComparisonOverview({
	backup,
	comparison,
	notice,
	onAddMissing,
	onChoose,
	onReplace,
}: ComparisonOverviewProps): ReactElement {
	const { t } = useTranslation();
	const { height, fontScale } = useWindowDimensions();
	const hasRoom = height / fontScale >= MIN_HEIGHT_FOR_FIXED_BUTTONS;
	const { identicalCount, isFullArchiveMissing } = comparison;
	const missingCount = listMissingDocuments(comparison).length;
	const otherActions = (
		<ButtonRow>
			<Button
				label={t("archive.compare.choose")}
				variant="link"
				disabled={missingCount === 0}
				onPress={onChoose}
			/>
			<Button label={t("archive.compare.replace")} variant="link" onPress={onReplace} />
		</ButtonRow>
	);

	return (
		<ComparisonList
			comparison={comparison}
			header={
				<>
					{notice}
					<BackupCard backups={[{ ...backup, ...comparison }]} />
					{hasGaps(comparison) && (
						<Section>
							<Notice
								Icon={TriangleAlert}
								tone="warning"
								title={t("archive.gaps.title")}
								message={describeGaps(comparison)}
								details={
									isFullArchiveMissing && "paths" in backup ? [t("archive.gaps.pickTogether")] : []
								}
							/>
						</Section>
					)}
					<Text tone="muted">
						{t("archive.compare.willAdd", { count: missingCount })}
						{missingCount > 0 &&
							identicalCount > 0 &&
							` ${t("archive.compare.identical", { count: identicalCount })}`}
					</Text>
					{!hasRoom && otherActions}
				</>
			}
			actions={
				<>
					<Button
						label={t("archive.compare.add")}
						disabled={missingCount === 0}
						onPress={onAddMissing}
					/>
					{hasRoom && otherActions}
				</>
			}
		/>
	);
}

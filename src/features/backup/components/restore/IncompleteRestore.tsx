import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import type { BackupGaps } from "@/services/backup/restore/types";
import { Notice } from "../Notice";
import { ActionList } from "./ActionList";
import { describeGaps, describeOmission } from "./describeComparison";
import { NameRow } from "./NameRow";

interface IncompleteRestoreProps {
	gaps: BackupGaps;
	onDone(): void;
}

/** Names what a completed restore could not bring back. */
export function IncompleteRestore({ gaps, onDone }: IncompleteRestoreProps): ReactElement {
	const { t } = useTranslation();
	return (
		<ActionList
			data={gaps.omissions}
			keyExtractor={({ documentId }) => documentId}
			renderItem={({ item }) => (
				<NameRow name={item.documentName} detail={describeOmission(item)} />
			)}
			header={
				<Section>
					<Notice
						Icon={TriangleAlert}
						tone="warning"
						title={t("archive.gaps.afterwardsTitle")}
						message={describeGaps(gaps)}
						details={[t("archive.gaps.advice")]}
					/>
				</Section>
			}
			actions={<Button label={t("common.done")} onPress={onDone} />}
		/>
	);
}

import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { Omission } from "@/services/backup/archive/types";
import { Notice } from "./Notice";

// A lost directory would otherwise render thousands of rows in one dialog.
const MAX_NAMED_OMISSIONS = 100;

export function OmissionsDialog({
	omissions,
	onClose,
}: OverlayProps & { omissions: Omission[] }): ReactElement {
	const { t } = useTranslation();
	const unnamedCount = omissions.length - MAX_NAMED_OMISSIONS;
	return (
		<Dialog
			title={t("backup.omissions.title")}
			message={t("backup.omissions.message")}
			buttons={<Button label={t("common.ok")} onPress={() => onClose()} />}
			onClose={onClose}
		>
			<Section>
				{omissions.slice(0, MAX_NAMED_OMISSIONS).map((omission) => (
					<Notice
						key={omission.documentId}
						Icon={FileX}
						tone="warning"
						title={omission.documentName}
						details={[
							omission.isWholeDocument
								? t("backup.omissions.wholeDocument")
								: t("common.pageCount", { count: omission.omittedPageCount }),
						]}
					/>
				))}
			</Section>
			{unnamedCount > 0 && (
				<Text tone="muted">{t("backup.omissions.more", { count: unnamedCount })}</Text>
			)}
		</Dialog>
	);
}

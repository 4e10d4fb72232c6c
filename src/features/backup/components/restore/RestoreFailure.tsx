import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { Notice } from "../Notice";

export function RestoreFailure({ error }: { error: Error }): ReactElement {
	const { t } = useTranslation();
	return (
		<Section>
			<Notice
				Icon={CircleAlert}
				tone="error"
				title={t("backup.status.failed.restore")}
				message={getErrorMessage(error)}
				details={[t("backup.status.libraryUnchanged")]}
			/>
		</Section>
	);
}

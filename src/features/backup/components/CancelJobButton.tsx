import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useCancelJob } from "@/hooks/backups";

export function CancelJobButton(): ReactElement {
	const { t } = useTranslation();
	const cancellation = useCancelJob();
	return (
		<Button
			label={t("common.cancel")}
			variant="secondary"
			isBusy={cancellation.isPending}
			onPress={() => cancellation.mutate()}
		/>
	);
}

import FileDown from "lucide-react-native/icons/file-down";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useStartImport } from "@/hooks/imports";
import { useStartScan } from "@/hooks/useStartScan";
import type { DocumentLocation } from "@/services/library/types";

export function ScanImportButtons({ location }: { location?: DocumentLocation }): ReactElement {
	const { t } = useTranslation();
	const startScan = useStartScan();
	const startImport = useStartImport();
	return (
		<ButtonRow>
			<Button label={t("library.add.scan")} Icon={ScanLine} onPress={() => startScan(location)} />
			<Button
				label={t("library.add.import")}
				Icon={FileDown}
				variant="secondary"
				onPress={() => startImport("files", location)}
			/>
		</ButtonRow>
	);
}

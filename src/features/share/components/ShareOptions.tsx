import Files from "lucide-react-native/icons/files";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RadioSegments } from "@/components/ui/RadioSegments";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { ShareFormat } from "@/services/share/types";
import { DECIMAL_MEGABYTE } from "../decimalSizes";
import type { PageSelection } from "./SharedPagesPicker";

const LIMITS_BYTES = [undefined, ...[10, 5, 2, 1].map((megabytes) => megabytes * DECIMAL_MEGABYTE)];

export interface ShareChoices {
	format: ShareFormat;
	selection?: PageSelection;
	limitBytes?: number;
}

interface ShareOptionsProps {
	choices: ShareChoices;
	documentCount: number;
	onChange(changes: Partial<ShareChoices>): void;
	onChoosePages(): void;
}

export function ShareOptions({
	choices: { format, selection, limitBytes },
	documentCount,
	onChange,
	onChoosePages,
}: ShareOptionsProps): ReactElement {
	const { t } = useTranslation(undefined, { keyPrefix: "sharing.shareAs" });
	const pagesDetail = selection
		? t("somePages", { count: selection.pages.length, totalCount: selection.totalCount })
		: t("allPages");
	return (
		<>
			<View>
				<RadioSegments
					label={t("format")}
					options={{ pdf: t("pdf"), pictures: t("pictures") }}
					value={format === "pictures" ? "pictures" : "pdf"}
					onChange={(value) => onChange({ format: value })}
				/>
				{documentCount > 1 && format !== "pictures" && (
					<RadioSegments
						label={t("grouping")}
						options={{ pdf: t("oneFile"), separatePdfs: t("separateFiles") }}
						value={format}
						onChange={(value) => onChange({ format: value })}
					/>
				)}
			</View>
			<Section>
				<Row
					label={t("pages")}
					detail={pagesDetail}
					Icon={Files}
					hasChevron
					onPress={onChoosePages}
				/>
			</Section>
			<Section title={t("size")}>
				<View role="radiogroup" aria-label={t("size")}>
					{LIMITS_BYTES.map((limit) => (
						<Row
							key={limit ?? "full"}
							role="radio"
							aria-checked={limit === limitBytes}
							label={limit ? t("limit", { megabytes: limit / DECIMAL_MEGABYTE }) : t("fullSize")}
							isSelected={limit === limitBytes}
							onPress={() => onChange({ limitBytes: limit })}
						/>
					))}
				</View>
			</Section>
		</>
	);
}

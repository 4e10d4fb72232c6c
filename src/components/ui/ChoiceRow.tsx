import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { MenuSheet } from "./MenuSheet";
import { Row } from "./Row";

interface ChoiceRowProps<Value extends string> {
	label: string;
	Icon: LucideIcon;
	options: Record<Value, { label: string; detail?: string }>;
	value: Value;
	onChange(value: Value): void;
}

/** A settings row that shows its value and opens a sheet of the options. */
export function ChoiceRow<Value extends string>({
	label,
	Icon,
	options,
	value,
	onChange,
}: ChoiceRowProps<Value>): ReactElement {
	const [overlay, openOverlay] = useOverlay();
	const items = (Object.keys(options) as Value[]).map((option) => ({
		...options[option],
		isSelected: option === value,
		onPress: () => onChange(option),
	}));
	return (
		<>
			<Row
				label={label}
				detail={options[value].label}
				Icon={Icon}
				hasChevron
				onPress={() => openOverlay(MenuSheet, { title: label, items })}
			/>
			{overlay}
		</>
	);
}

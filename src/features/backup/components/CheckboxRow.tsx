import type { ReactElement } from "react";
import { SelectionMark } from "@/components/library/SelectionMark";
import { Row, type RowProps } from "@/components/ui/Row";

interface CheckboxRowProps extends Pick<RowProps, "label" | "detail" | "style" | "onPress"> {
	isChecked: boolean;
}

export function CheckboxRow({ isChecked, ...rowProps }: CheckboxRowProps): ReactElement {
	return (
		<Row
			role="checkbox"
			aria-checked={isChecked}
			isRepeatable
			leading={<SelectionMark isSelected={isChecked} />}
			{...rowProps}
		/>
	);
}

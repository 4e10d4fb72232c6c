import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import type { NameKind } from "@/services/library/names";
import type { ErrorCode } from "@/utils/AppError";
import { MAX_NAME_LENGTH } from "@/utils/limits";

interface NameFieldProps extends Partial<TextFieldProps> {
	kind: NameKind;
	/** A TanStack Form field that `NAME_SCHEMAS[kind]` validates. */
	field: {
		state: { value: string; meta: { errors: ({ message: string } | undefined)[] } };
		handleChange(value: string): void;
	};
}

export function NameField({
	kind,
	field,
	errorMessage,
	...textFieldProps
}: NameFieldProps): ReactElement {
	const { t } = useTranslation();
	const [issue] = field.state.meta.errors;
	const maxLength = MAX_NAME_LENGTH[kind];
	return (
		<TextField
			label={t("library.fields.name")}
			value={field.state.value}
			onChangeText={field.handleChange}
			errorMessage={issue ? t(issue.message as ErrorCode, { maxLength }) : errorMessage}
			returnKeyType="done"
			selectTextOnFocus
			{...textFieldProps}
		/>
	);
}

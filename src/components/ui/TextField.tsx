import type { ReactElement } from "react";
import { Field, type FieldProps } from "./Field";
import { TextInput, type TextInputProps } from "./TextInput";

export type TextFieldProps = TextInputProps & Pick<FieldProps, "errorMessage">;

export function TextField({ errorMessage, ...inputProps }: TextFieldProps): ReactElement {
	return (
		<Field label={inputProps.label} errorMessage={errorMessage}>
			<TextInput isInvalid={errorMessage !== undefined} {...inputProps} />
		</Field>
	);
}

import { useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren, ReactElement } from "react";
import { ConfirmButtons } from "@/components/ui/ConfirmDialog";
import { DialogContent, DialogFrame } from "@/components/ui/Dialog";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { NAME_SCHEMAS, type NameKind } from "@/services/library/names";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { NameField } from "./NameField";

interface NameFormProps extends OverlayProps, PropsWithChildren {
	title: string;
	kind: NameKind;
	initialName?: string;
	submitLabel: string;
	autoFocus?: boolean;
	/** The dialog closes when the promise resolves, and shows the error when it rejects. */
	onSubmit(name: string): Promise<unknown>;
}

function NameForm({
	title,
	kind,
	initialName = "",
	submitLabel,
	autoFocus = true,
	onSubmit,
	onClose,
	children,
}: NameFormProps): ReactElement {
	// The error shows beside the field instead of in the default toast.
	const submission = useMutation({ mutationFn: onSubmit, onSuccess: onClose, onError: undefined });
	const form = useForm({
		defaultValues: { name: initialName },
		onSubmit: ({ value }) => submission.mutate(value.name),
	});
	const nameField = (
		<form.Field
			name="name"
			validators={{ onSubmit: NAME_SCHEMAS[kind] }}
			listeners={{ onChange: submission.reset }}
		>
			{(field) => (
				<NameField
					kind={kind}
					field={field}
					errorMessage={submission.isError ? getErrorMessage(submission.error) : undefined}
					autoFocus={autoFocus}
					onSubmitEditing={() => form.handleSubmit()}
				/>
			)}
		</form.Field>
	);
	const buttons = (
		<ConfirmButtons
			confirmLabel={submitLabel}
			isBusy={submission.isPending}
			onConfirm={form.handleSubmit}
			onClose={onClose}
		/>
	);
	return (
		<DialogContent title={title} buttons={buttons} textField={nameField}>
			{children}
		</DialogContent>
	);
}

export function NameDialog(formProps: NameFormProps): ReactElement {
	return (
		<DialogFrame onClose={formProps.onClose}>
			<NameForm {...formProps} />
		</DialogFrame>
	);
}

import { useForm } from "@tanstack/react-form";
import type { UseMutationResult } from "@tanstack/react-query";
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
	/** The mutation that `onSubmit` starts. Its error shows beside the field. */
	submission: Pick<UseMutationResult, "isPending" | "error" | "reset">;
	onSubmit(name: string): void;
}

function NameForm({
	title,
	kind,
	initialName = "",
	submitLabel,
	autoFocus = true,
	submission,
	onSubmit,
	onClose,
	children,
}: NameFormProps): ReactElement {
	const form = useForm({
		defaultValues: { name: initialName },
		onSubmit: ({ value }) => onSubmit(value.name),
	});

	function submitOnce(): void {
		if (!form.state.isSubmitting && !submission.isPending) void form.handleSubmit();
	}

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
					errorMessage={submission.error ? getErrorMessage(submission.error) : undefined}
					autoFocus={autoFocus}
					onSubmitEditing={submitOnce}
				/>
			)}
		</form.Field>
	);
	const buttons = (
		<ConfirmButtons
			confirmLabel={submitLabel}
			isBusy={submission.isPending}
			onConfirm={submitOnce}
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

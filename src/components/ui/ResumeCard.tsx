import type { ReactElement } from "react";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { DiscardDialog } from "./DiscardDialog";
import { PromptCard } from "./PromptCard";

interface ResumeCardProps {
	title: string;
	detail: string;
	resumeLabel: string;
	discardLabel: string;
	/** The dialog that precedes `onDiscard`. */
	confirmation: { title: string; message: string };
	onResume(): void;
	onDiscard(): void;
}

/** Offers to resume or discard unfinished work. */
export function ResumeCard({
	title,
	detail,
	resumeLabel,
	discardLabel,
	confirmation,
	onResume,
	onDiscard,
}: ResumeCardProps): ReactElement {
	const [overlay, openOverlay] = useOverlay();

	function confirmDiscard(): void {
		openOverlay(DiscardDialog, {
			...confirmation,
			confirmLabel: discardLabel,
			onConfirm: onDiscard,
		});
	}

	return (
		<PromptCard title={title} detail={detail}>
			<ButtonRow>
				<Button label={resumeLabel} accessibilityHint={detail} onPress={onResume} />
				<Button
					label={discardLabel}
					accessibilityHint={detail}
					variant="secondary"
					onPress={confirmDiscard}
				/>
			</ButtonRow>
			{overlay}
		</PromptCard>
	);
}

import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import type { ScreenProps } from "@/navigation/routes";
import { PasswordPrompt } from "./components/OpeningState";
import { SharedPagesPicker } from "./components/SharedPagesPicker";
import { ShareFooter } from "./components/ShareFooter";
import { type ShareChoices, ShareOptions } from "./components/ShareOptions";
import { useWorkspace } from "./hooks/jobs";
import { usePreparedShare } from "./hooks/preparedShares";

export function ShareAsScreen({ route }: ScreenProps<"ShareAs">): ReactElement {
	const { t } = useTranslation();
	const { documentIds } = route.params;
	const workspace = useWorkspace();
	const [step, setStep] = useState<"options" | "pages" | "password">("options");
	const [choices, setChoices] = useState<ShareChoices>({ format: "pdf" });
	const { format, selection, limitBytes } = choices;
	const request = { documentIds, format, limitBytes, pages: selection?.pages };
	// A long preparation would delay the page picker, which uses the same workspace.
	const preparation = usePreparedShare(workspace, step === "pages" ? null : request);
	const { passwordRequest } = preparation;
	const showOptions = (): void => setStep("options");
	usePreventRemove(step !== "options", showOptions);

	function renderStep(): ReactElement {
		if (step === "pages") {
			return (
				<SharedPagesPicker
					workspace={workspace}
					documentIds={documentIds}
					initialSelection={selection}
					onSubmit={(newSelection) => {
						setChoices({ ...choices, selection: newSelection });
						showOptions();
					}}
				/>
			);
		}
		if (step === "password" && passwordRequest) {
			const submitPassword = (password: string): void => {
				passwordRequest.submitPassword(password);
				showOptions();
			};
			return <PasswordPrompt request={{ ...passwordRequest, submitPassword }} />;
		}
		const footer = (
			<ShareFooter
				workspace={workspace}
				preparation={preparation}
				onEnterPassword={() => setStep("password")}
			/>
		);
		return (
			<ScrollContent footer={footer}>
				<ShareOptions
					choices={choices}
					documentCount={documentIds.length}
					onChange={(changes) => setChoices({ ...choices, ...changes })}
					onChoosePages={() => setStep("pages")}
				/>
			</ScrollContent>
		);
	}

	return (
		<Screen>
			<Header title={t(step === "pages" ? "sharing.shareAs.pages" : "sharing.shareAs.title")} />
			{renderStep()}
		</Screen>
	);
}

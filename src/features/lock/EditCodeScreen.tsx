import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CurrentCodeForm } from "@/components/lock/CurrentCodeForm";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useLockActions } from "@/hooks/lock";
import type { ScreenProps } from "@/navigation/routes";
import { showToast } from "@/utils/toastStore";
import { NewCodeForm } from "./components/NewCodeForm";

/** Sets, changes or removes the privacy code. */
export function EditCodeScreen({ navigation, route }: ScreenProps<"EditCode">): ReactElement {
	const { action } = route.params;
	const { t } = useTranslation();
	const lock = useLockActions();
	const [verifiedCode, setVerifiedCode] = useState<string | null>(null);

	function finishAction(): void {
		showToast(t(`lock.${action}.done`));
		navigation.popTo("Settings");
	}

	async function verifyCode(code: string): Promise<boolean> {
		const isAccepted = await lock.verifyCode(code);
		if (isAccepted) setVerifiedCode(code);
		return isAccepted;
	}

	async function removeCode(code: string): Promise<boolean> {
		const isAccepted = await lock.removeCode(code);
		if (isAccepted) finishAction();
		return isAccepted;
	}

	async function saveCode(newCode: string): Promise<void> {
		if (verifiedCode === null) await lock.setCode(newCode);
		else if (!(await lock.changeCode(verifiedCode, newCode))) {
			throw new Error("verifiedCode no longer matches the stored hash");
		}
		finishAction();
	}

	return (
		<Screen>
			<Header title={t(`lock.${action}.action`)} />
			{action === "set" || verifiedCode !== null ? (
				<NewCodeForm onSubmit={saveCode} />
			) : (
				<CurrentCodeForm
					title={t("lock.enterCurrentCode")}
					onSubmit={action === "remove" ? removeCode : verifyCode}
				/>
			)}
		</Screen>
	);
}

import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { DarkTheme } from "@/components/ui/DarkTheme";
import { useDraft, useDraftEditor } from "@/hooks/drafts";
import type { ScreenProps } from "@/navigation/routes";
import { PageReview } from "./components/PageReview";

export function EditPageScreen({ navigation, route }: ScreenProps<"EditPage">): ReactElement {
	const { draftId, pageId } = route.params;
	const { t } = useTranslation();
	const editor = useDraftEditor();
	const draft = useDraft(draftId);
	const page = draft.pages.find(({ id }) => id === pageId);

	// The back swipe of iOS would compete with the corner handles.
	useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

	function acceptPage(): void {
		editor.confirmOutlines(draftId, pageId);
		navigation.goBack();
	}

	if (!page) throw new Error(`Draft ${draftId} has no page with id ${pageId}`);
	return (
		<DarkTheme>
			<PageReview draft={draft} page={page}>
				<Button label={t("common.done")} onPress={acceptPage} />
			</PageReview>
		</DarkTheme>
	);
}

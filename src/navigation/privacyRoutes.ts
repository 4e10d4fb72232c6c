import { EditCodeScreen } from "@/screens/EditCodeScreen";
import { PrivacyCodeScreen } from "@/screens/PrivacyCodeScreen";

export type PrivacyRoutes = {
	PrivacyCode: undefined;
	EditCode: { action: "set" | "change" | "remove" };
};

export const PRIVACY_SCREENS = { PrivacyCode: PrivacyCodeScreen, EditCode: EditCodeScreen };

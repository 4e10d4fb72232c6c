import { useNavigation } from "@react-navigation/native";

export function useShareAs(): (documentIds: string[]) => void {
	const navigation = useNavigation();
	return (documentIds) => navigation.navigate("ShareAs", { documentIds });
}

/** The order of `documentIds` is the initial order of the pages. */
export function useCombine(): (documentIds: string[]) => void {
	const navigation = useNavigation();
	return (documentIds) => navigation.navigate("Combine", { documentIds });
}

export function useSplit(): (documentId: string) => void {
	const navigation = useNavigation();
	return (documentId) => navigation.navigate("Split", { documentId });
}

export function useEditPdfPages(): (documentId: string) => void {
	const navigation = useNavigation();
	return (documentId) => navigation.navigate("EditPdf", { documentId });
}

export function useShareDocuments(): (documentIds: string[]) => void {
	return () => undefined;
}

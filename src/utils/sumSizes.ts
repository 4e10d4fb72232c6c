export function sumSizes(items: readonly { sizeBytes: number }[]): number {
	return items.reduce((total, item) => total + item.sizeBytes, 0);
}

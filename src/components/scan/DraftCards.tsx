export function DraftCards(): null {
	return null;
}

export function RestoreScreen(): null {
	return null;
}

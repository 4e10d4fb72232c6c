export function ViewerScreen(): null {
	return null;
}

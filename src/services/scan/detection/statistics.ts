/** Returns the value below which `fraction` of `values` lie, or 0 if there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
	return new Float32Array(values).sort()[Math.floor(values.length * fraction)] ?? 0;
}

export function getSum(values: readonly number[]): number {
	return values.reduce((sum, value) => sum + value, 0);
}

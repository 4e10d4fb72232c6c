/** Maps any value into (-1, 1); `halfValue` maps to 0.5. Strong edges then cannot mask faint ones. */
export function applySoftsign(value: number, halfValue: number): number {
	return value / ((value < 0 ? -value : value) + halfValue);
}

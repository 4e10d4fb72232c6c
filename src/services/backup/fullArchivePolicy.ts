import { MEGABYTE } from "@/utils/limits";
import { sumSizes } from "@/utils/sumSizes";
import type { OwnChain } from "./chains";

export const MAX_CHANGE_ARCHIVES = 100;
/** The share of the full archive's size that its changes may reach. */
const MAX_CHANGE_SHARE = 0.5;
/** Without this allowance, each scan in a small library would take one of the three slots. */
export const MIN_CHANGE_ALLOWANCE_BYTES = 20 * MEGABYTE;

/** Whether the changes, with `addedBytes` more, have outgrown the chain's full archive. */
export function isFullArchiveDue({ full, points }: OwnChain, addedBytes: number): boolean {
	const changes = points.filter(({ baseId }) => baseId);
	const allowanceBytes = Math.max(MAX_CHANGE_SHARE * full.sizeBytes, MIN_CHANGE_ALLOWANCE_BYTES);
	return changes.length >= MAX_CHANGE_ARCHIVES || sumSizes(changes) + addedBytes > allowanceBytes;
}

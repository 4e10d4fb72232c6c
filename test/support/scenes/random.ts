/** A seeded source of random values. */
export class Random {
	private state: number;

	constructor(seed: number) {
		this.state = hashInteger(seed);
	}

	getFloat(min = 0, max = 1): number {
		this.state = (this.state + 0x9e3779b9) | 0;
		return min + ((max - min) * hashInteger(this.state)) / 2 ** 32;
	}

	/** Both bounds are inclusive. */
	getInteger(min: number, max: number): number {
		return Math.floor(this.getFloat(min, max + 1));
	}

	/** A value between `-limit` and `limit` that is most often near 0. */
	getDeviation(limit: number): number {
		return this.getFloat(0, limit) - this.getFloat(0, limit);
	}

	getBoolean(probability: number): boolean {
		return this.getFloat() < probability;
	}

	pickItem<Item>(items: readonly Item[]): Item {
		return items[this.getInteger(0, items.length - 1)];
	}
}

/** Maps an integer to a well-mixed unsigned 32-bit integer. */
export function hashInteger(value: number): number {
	let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
	hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
	return (hash ^ (hash >>> 16)) >>> 0;
}

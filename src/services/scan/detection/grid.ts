import type { Size } from "@/utils/size";

/** Inclusive bounds in cells. */
export interface GridBounds {
	left: number;
	top: number;
	right: number;
	bottom: number;
}

/** Clears the nonzero cells of `mask` that are connected to `seeds`, and returns them. */
export function floodFill(mask: Uint8Array, width: number, seeds: number[]): number[] {
	const cells: number[] = [];
	const visitCell = (cell: number): void => {
		mask[cell] = 0;
		cells.push(cell);
	};
	for (const seed of seeds) if (mask[seed]) visitCell(seed);
	for (let index = 0; index < cells.length; index++) {
		const cell = cells[index];
		const x = cell % width;
		if (x > 0 && mask[cell - 1]) visitCell(cell - 1);
		if (x < width - 1 && mask[cell + 1]) visitCell(cell + 1);
		if (cell >= width && mask[cell - width]) visitCell(cell - width);
		if (mask[cell + width]) visitCell(cell + width);
	}
	return cells;
}

/** Returns the cells of each connected area in which `mask` is 1. */
export function findComponents(mask: Uint8Array, width: number): number[][] {
	const unvisited = mask.slice();
	const components: number[][] = [];
	for (let cell = unvisited.indexOf(1); cell >= 0; cell = unvisited.indexOf(1, cell)) {
		components.push(floodFill(unvisited, width, [cell]));
	}
	return components;
}

export function getGridBounds(cells: number[], width: number): GridBounds {
	const bounds = { left: width, top: Number.POSITIVE_INFINITY, right: 0, bottom: 0 };
	for (let index = 0; index < cells.length; index++) {
		const x = cells[index] % width;
		const y = (cells[index] - x) / width;
		if (x < bounds.left) bounds.left = x;
		if (x > bounds.right) bounds.right = x;
		if (y < bounds.top) bounds.top = y;
		if (y > bounds.bottom) bounds.bottom = y;
	}
	return bounds;
}

/** Returns a mask that is 1 within `radius` rows and columns of any of `cells`. */
export function createMask({ width, height }: Size, cells: number[], radius = 0): Uint8Array {
	const mask = new Uint8Array(width * height);
	for (let index = 0; index < cells.length; index++) {
		const x = cells[index] % width;
		const y = (cells[index] - x) / width;
		const left = x > radius ? x - radius : 0;
		const right = x + radius < width ? x + radius : width - 1;
		for (let row = y > radius ? y - radius : 0; row <= y + radius && row < height; row++) {
			for (let column = left; column <= right; column++) mask[row * width + column] = 1;
		}
	}
	return mask;
}

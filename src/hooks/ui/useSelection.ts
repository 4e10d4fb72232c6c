import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

export interface Selection {
	/** In the order of selection. Null outside selection mode. */
	selectedIds: ReadonlySet<string> | null;
	toggleId(id: string): void;
	/**
	 * Selects the listed ids, or deselects them if all are selected. They come from the database,
	 * because a list holds only the rows that the user has scrolled to.
	 */
	toggleGroup(listIds: () => Promise<string[]>): void;
	startSelection(): void;
	endSelection(): void;
}

/**
 * The selection ends when `itemCount` falls. An Undo can take selected items out of a list, and
 * Delete would still reach them.
 */
export function useSelection(itemCount = 0): Selection {
	const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
	const [previousCount, setPreviousCount] = useState(itemCount);
	if (itemCount !== previousCount) setPreviousCount(itemCount);
	if (itemCount < previousCount) setSelectedIds(null);

	function toggleIds(ids: string[]): void {
		setSelectedIds((currentIds) => {
			const nextIds = new Set(currentIds);
			const method = ids.every((id) => nextIds.has(id)) ? "delete" : "add";
			for (const id of ids) nextIds[method](id);
			return nextIds;
		});
	}

	const { mutate: toggleGroup } = useMutation({
		mutationFn: (listIds: () => Promise<string[]>) => listIds(),
		onSuccess: toggleIds,
	});

	return {
		selectedIds,
		toggleId: (id) => toggleIds([id]),
		toggleGroup,
		startSelection: () => setSelectedIds(new Set()),
		endSelection: () => setSelectedIds(null),
	};
}

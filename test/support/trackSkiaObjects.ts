import type { SkiaApi } from "@/services/scan/imaging/types";

/** Wraps `skia` to record each object that a call returns, until it is disposed of. */
export function trackSkiaObjects(skia: SkiaApi, failingMethod?: string) {
	const liveObjects = new Set();
	const createdTypes = new Set();
	const wrapObject = <Target extends object>(object: Target): Target =>
		new Proxy<Target>(object, {
			get(target: object, key) {
				const member = Reflect.get(target, key);
				if (typeof member !== "function") return target === skia.Skia ? wrapObject(member) : member;
				return (...parameters: unknown[]) => {
					if (key === failingMethod) throw new Error(`${failingMethod} failed`);
					if (key === "dispose") liveObjects.delete(target);
					const result = member.apply(target, parameters);
					// A canvas belongs to its surface.
					if (!result?.dispose || key === "getCanvas" || result === target) return result;
					liveObjects.add(result);
					createdTypes.add(result.__typename__);
					return wrapObject(result);
				};
			},
		});
	return { api: { ...skia, Skia: wrapObject(skia.Skia) }, liveObjects, createdTypes };
}

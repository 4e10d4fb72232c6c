import { parseSync, traverse } from "@babel/core";
import { transformSync } from "esbuild";
import {
	MISSING_ITERATOR_HELPERS,
	MISSING_METHODS,
	MISSING_STATIC_MEMBERS,
	PHONE_GLOBALS,
} from "../../support/phoneRuntime";

interface SourceModule {
	path: string;
	source: string;
}

function parseModule({ path, source }: SourceModule) {
	const loader = path.match(/\.(tsx?)$/)?.[1];
	return parseSync(loader ? transformSync(source, { loader, jsx: "preserve" }).code : source, {
		configFile: false,
		sourceType: "unambiguous",
		parserOpts: { plugins: ["flow", "jsx"] },
	});
}

function isInsideFlowType(path) {
	return path.findParent((parent) => parent.isFlow() && !parent.isExpression());
}

function isIteratorCall({ callee, arguments: args }) {
	const methodName = callee?.property?.name;
	return (
		methodName === "matchAll" || (/^(keys|values|entries)$/.test(methodName) && args.length === 0)
	);
}

/**
 * Returns the globals and built-in members that a module uses and a phone lacks, except those that
 * the module tests with `typeof`.
 */
export function findMissingFeatures(module: SourceModule) {
	const features = new Set<string>();
	const testedFeatures = new Set<string>();
	const addFeature = (name: string, { parent }) =>
		(parent.operator === "typeof" ? testedFeatures : features).add(name);

	traverse(parseModule(module), {
		ReferencedIdentifier(path) {
			const { name } = path.node;
			if (PHONE_GLOBALS.has(name) || path.scope.getBinding(name) || isInsideFlowType(path)) return;
			addFeature(name, path);
		},
		MemberExpression(path) {
			const { object, property, computed } = path.node;
			if (computed) return;
			const staticName = `${object.name}.${property.name}`;
			if (MISSING_STATIC_MEMBERS.has(staticName)) addFeature(staticName, path);
			// zod has its own `union` and `intersection`.
			if (object.name === "z") return;
			if (path.key !== "callee" && path.parent.operator !== "typeof") return;
			if (MISSING_METHODS.has(property.name)) addFeature(`.${property.name}`, path);
			if (MISSING_ITERATOR_HELPERS.has(property.name) && isIteratorCall(object)) {
				addFeature(`Iterator.${property.name}`, path);
			}
		},
	});
	return [...features].filter((name) => !testedFeatures.has(name));
}

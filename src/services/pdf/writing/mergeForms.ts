import { PDFBool, type PDFDict, PDFHexString, PDFNull } from "leafkeep-libraries/pdf";
import {
	getDictEntry,
	getEntry,
	inheritEntries,
	isPdfString,
	listDicts,
	setEntries,
} from "../objects";
import type { ObjectGraph } from "./ObjectGraph";
import type { SourceExcerpt } from "./SourceExcerpt";

/** Returns copies of the root fields, without the fields and values of omitted pages. */
function copyFields(excerpt: SourceExcerpt, form: PDFDict | undefined): PDFDict[] {
	const { graph, annotationCopies } = excerpt;
	const isWholeFile = excerpt.omittedPages.length === 0;
	const visitedFields = new Set<PDFDict>();

	function copyField(field: PDFDict): PDFDict[] {
		if (visitedFields.has(field)) return [];
		visitedFields.add(field);
		const widgetCopy = annotationCopies.get(field);
		if (widgetCopy) return [widgetCopy];
		const children = listDicts(field, "Kids").flatMap(copyField);
		if (children.length === 0 && !isWholeFile) {
			graph.replaceObject(field, PDFNull);
			return [];
		}
		const copy = graph.createCopy(field);
		if (children.length > 0) setEntries(copy, { Kids: field.context.obj(children) });
		return [copy];
	}

	return listDicts(form, "Fields").flatMap(copyField);
}

function getFieldName(field: PDFDict): string {
	const name = getEntry(field, "T");
	return isPdfString(name) ? name.decodeText() : "";
}

/** Fields with the same full name share one value, so these get a parent with a new name. */
function groupFields(graph: ObjectGraph, fields: PDFDict[], usedNames: Set<string>): PDFDict {
	let groupNumber = 2;
	while (usedNames.has(`Form${groupNumber}`)) groupNumber++;
	const name = PDFHexString.fromText(`Form${groupNumber}`);
	const group = graph.markIndirect(graph.context.obj({ T: name, Kids: fields }));
	for (const field of fields) setEntries(field, { Parent: group });
	return group;
}

/** Returns the catalog's `AcroForm`. Call after `copyAnnotations`. */
export function mergeForms(graph: ObjectGraph, excerpts: SourceExcerpt[]): PDFDict | undefined {
	const rootFields: PDFDict[] = [];
	const fonts = graph.context.obj({});
	let needsAppearances = false;
	for (const excerpt of excerpts) {
		const form = getDictEntry(excerpt.source.catalog, "AcroForm");
		const fields = copyFields(excerpt, form);
		if (fields.length === 0) continue;
		for (const field of fields) inheritEntries(field, form, ["DA", "Q"]);

		const usedNames = new Set(rootFields.map(getFieldName));
		const hasClash = fields.some((field) => usedNames.has(getFieldName(field)));
		rootFields.push(...(hasClash ? [groupFields(graph, fields, usedNames)] : fields));

		const formFonts = getDictEntry(getDictEntry(form, "DR"), "Font");
		for (const name of formFonts?.keys() ?? []) {
			const font = getDictEntry(formFonts, name.decodeText());
			if (font && !fonts.has(name)) fonts.set(name, graph.markIndirect(font));
		}
		needsAppearances ||= getEntry(form, "NeedAppearances") === PDFBool.True;
	}
	if (rootFields.length === 0) return undefined;
	const entries = { Fields: rootFields, DR: { Font: fonts }, NeedAppearances: needsAppearances };
	return graph.markIndirect(graph.context.obj(entries));
}

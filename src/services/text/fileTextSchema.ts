import { z } from "zod/v3";
import { hasBoxForEachWord } from "./pageText";
import type { FileText } from "./types";

const pageTextSchema = z
	.object({ text: z.string(), boxes: z.string().regex(/^[A-Za-z0-9+/]*={0,2}$/) })
	.refine(hasBoxForEachWord, "boxes must hold one box for each word of text");

export const fileTextSchema: z.ZodType<FileText> = z.object({
	sha256: z.string().regex(/^[0-9a-f]{64}$/),
	pages: z.array(pageTextSchema),
});

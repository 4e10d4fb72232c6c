import { z } from "zod/v3";
import { NAME_SCHEMAS } from "@/services/library/names";
import type { DocumentLocation } from "@/services/library/types";

export const DOCUMENT_FORM_SCHEMA = z.object({
	name: NAME_SCHEMAS.document,
	location: z.custom<DocumentLocation | null>().refine((location) => location !== null),
});

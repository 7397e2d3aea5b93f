import { z } from "zod";

/** How many values a field holds, counting itself and a list's items. */
function sizeOf(field: unknown): number {
  return field === undefined ? 0 : 1 + (Array.isArray(field) ? field.length : 0);
}

/** The stored fields that still fit the schema, so that one damaged field costs no other. */
export function salvage<Schema extends z.ZodObject>(
  schema: Schema,
  stored: unknown,
): { sound: Partial<z.output<Schema>>; damaged: boolean } {
  const fields = z.record(z.string(), z.unknown()).safeParse(stored).data ?? {};
  const entries = Object.entries(schema.shape).flatMap(([key, fieldSchema]) => {
    const field = z.safeParse(fieldSchema, fields[key]);
    return field.success ? [[key, field.data]] : [];
  });
  const sound = Object.fromEntries(entries);
  return {
    sound,
    damaged: Object.keys(schema.shape).some((key) => sizeOf(sound[key]) < sizeOf(fields[key])),
  };
}

/** A stored list, in which one damaged item costs no other. */
export function soundItems<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

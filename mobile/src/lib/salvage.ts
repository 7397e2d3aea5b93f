import { z } from "zod";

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
  return { sound, damaged: Object.keys(fields).some((key) => key in schema.shape && !(key in sound)) };
}

/** A stored list, in which one damaged item costs no other. */
export function soundItems<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

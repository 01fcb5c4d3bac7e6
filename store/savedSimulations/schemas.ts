import * as valibot from 'valibot';

/** An array that drops its invalid items, so that one damaged record does not lose the others. */
export function createLenientArraySchema<Item>(
  itemSchema: valibot.GenericSchema<unknown, Item>,
): valibot.GenericSchema<unknown, Item[]> {
  return valibot.pipe(
    valibot.fallback(valibot.array(valibot.unknown()), []),
    valibot.transform((items) =>
      items.flatMap((item) => {
        const result = valibot.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

/** A record that drops its invalid values. */
export function createLenientRecordSchema<Value>(
  valueSchema: valibot.GenericSchema<unknown, Value>,
): valibot.GenericSchema<unknown, Record<string, Value>> {
  const entriesSchema = createLenientArraySchema(valibot.tuple([valibot.string(), valueSchema]));
  return valibot.pipe(
    valibot.fallback(valibot.record(valibot.string(), valibot.unknown()), {}),
    valibot.transform((record) =>
      Object.fromEntries(valibot.parse(entriesSchema, Object.entries(record))),
    ),
  );
}

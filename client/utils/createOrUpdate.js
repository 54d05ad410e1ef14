/**
 * Creates an item whose `id` stays the same across retries. When an attempt that timed out was
 * stored, the server returns that item, so `values` that were edited since are sent as an update.
 */
export async function createOrUpdate({ id, ...values }, { createItem, updateItem }) {
  const storedItem = await createItem({ id, ...values });
  const hasValues = Object.entries(values).every(([field, value]) => storedItem[field] === value);
  return hasValues ? storedItem : updateItem(storedItem.id, values);
}

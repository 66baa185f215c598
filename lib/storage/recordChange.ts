import type { RecordType } from './recordType';

/** One step of `Database.commit`. */
export interface RecordChange<Value = unknown> {
  recordType: RecordType<Value>;
  id: string;
  /** Undefined means no record, in both the parameter and the result. */
  getNextValue(currentValue: Value | undefined): Value | undefined;
}

/** Creates the record, or replaces the one with the same id. */
export function putRecord<Value>(recordType: RecordType<Value>, value: Value): RecordChange<Value> {
  return { recordType, id: recordType.getId(value), getNextValue: () => value };
}

/** Applies `edit` to the record's value at the time of the write. A deleted record stays deleted. */
export function updateRecord<Value>(
  recordType: RecordType<Value>,
  id: string,
  edit: (value: Value) => Value,
): RecordChange<Value> {
  return { recordType, id, getNextValue: (value) => value && edit(value) };
}

export function deleteRecord<Value>(
  recordType: RecordType<Value>,
  id: string,
): RecordChange<Value> {
  return { recordType, id, getNextValue: () => undefined };
}

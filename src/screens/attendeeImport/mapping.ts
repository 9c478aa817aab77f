import type { ImportColumn, ImportField, ImportMapping, ImportResult } from '../../api/imports';

/** Returns the columns with the user's latest choices, which `result` may not reflect yet. */
export function listColumns(result: ImportResult, mapping: ImportMapping): ImportColumn[] {
  const { columnMapping } = mapping;
  return result.columns.map(column => ({
    ...column,
    field: columnMapping
      ? (columnMapping.find(item => item.columnIndex === column.index)?.field ?? null)
      : column.field,
  }));
}

/** Columns without values change nothing, so they are neither shown nor counted. */
export function hasValues(column: ImportColumn): boolean {
  return column.samples.length > 0;
}

export function countMatchedColumns(columns: readonly ImportColumn[]): number {
  return columns.filter(column => column.field && hasValues(column)).length;
}

export function buildColumnMapping(
  columns: readonly ImportColumn[],
  changedIndex: number,
  newField: ImportField | null,
): ImportMapping['columnMapping'] {
  return columns.flatMap(column => {
    const field = column.index === changedIndex ? newField : column.field;
    return field ? [{ columnIndex: column.index, field }] : [];
  });
}

export function findMissingRequirement(
  columns: readonly ImportColumn[],
): 'name' | 'contact' | null {
  const fields = new Set(columns.filter(hasValues).map(column => column.field));
  if (!fields.has('first_name') && !fields.has('full_name')) {
    return 'name';
  }
  return fields.has('email') || fields.has('phone') ? null : 'contact';
}

/** Returns a spreadsheet's name for the column at `index`: A to Z, then AA. */
export function getColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

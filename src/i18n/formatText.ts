/** Joins the parts that are present, as in "Speaker · Northwind Labs". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

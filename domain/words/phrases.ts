/** One line of the phrases that apply: "North gate · In · Plate". */
export function phrases(
  ...parts: (string | 0 | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

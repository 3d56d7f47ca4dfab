/** Joins the non-empty `details` into one line, such as `Samsung · 8/256 GB`. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

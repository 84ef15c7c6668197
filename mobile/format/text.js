/** Joins the non-empty `parts` into one line: "Boiler Room · Plant North". */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

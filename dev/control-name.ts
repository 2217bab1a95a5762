/** Matches an accessible name that is `name`, or `name` followed by a comma and the control's value. */
export function buildControlNamePattern(name: string): RegExp {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(`^${escapedName}(,|$)`);
}

import type { Module } from '../team/site';

interface Site {
  modules: readonly Module[];
}

export function hasFoodSafety({ modules }: Site): boolean {
  return modules.includes('haccp');
}

/** A cleaning schedule makes no tasks while its location has the module off. */
export function isOnHold(
  template: { food_safety: boolean },
  location: Site,
): boolean {
  return template.food_safety && !hasFoodSafety(location);
}

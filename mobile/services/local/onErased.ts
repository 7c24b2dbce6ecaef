export const forgetters = new Set<() => void>();

/** For a module that keeps the user's data in memory: `forget` runs when "Erase everything" has emptied the storage. */
export function onErased(forget: () => void): void {
  forgetters.add(forget);
}

/** The Map tab's parts are written in reading order, so each says how high it lies. The map and the list are at 0. */
export const STACKING = { controls: 1, header: 2, sheets: 3 } as const;

/** Phones apply the system's font scale themselves. */
export const textSize = (points: number): number => points;

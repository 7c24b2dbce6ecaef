declare module 'lineclip' {
  export function clipPolygon(ring: [number, number][], box: readonly number[]): [number, number][];
}

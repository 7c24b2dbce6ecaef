declare module 'lineclip' {
  export function clipPolygon(ring: [number, number][], box: [number, number, number, number]): [number, number][];
}

import { expect, it } from 'vitest';
import { cameraToKeep } from './cameraToKeep';

it('keeps a view as it is, away from the phone’s position', () => {
  const view = { lat: 37.531, lon: -6.533, zoom: 13.2 };
  expect(cameraToKeep(view, [])).toEqual(view);
  expect(cameraToKeep(view, [{ lat: 48.85, lon: 2.35 }])).toEqual(view);
});

it('keeps the same view for all positions in one cell', () => {
  const [home, neighbour] = [
    { lat: 38.71234, lon: -9.13456 },
    { lat: 38.6, lon: -8.9 },
  ].map((position) => cameraToKeep({ ...position, zoom: 15 }, [position]));
  expect(home).toEqual(neighbour);
  expect(home.zoom).toBe(9);
});

import { buildBoundaries } from './buildBoundaries';
import { buildCountryTable } from './buildCountryTable';
import { buildOutlines } from './buildOutlines';

const STEPS: Record<string, () => void | Promise<void>> = {
  boundaries: buildBoundaries,
  countries: buildCountryTable,
  outlines: buildOutlines,
};

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(STEPS)) {
  if (!Object.hasOwn(STEPS, name)) throw new Error(`The steps are: ${Object.keys(STEPS).join(', ')}.`);
  console.log(`Building the ${name}`);
  await STEPS[name]();
}

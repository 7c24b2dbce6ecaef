import { boxesMeet, type Box } from '@wildfire-map/core/burned/rings';
import { isNearCountry } from '@wildfire-map/core/countries/countryAt';
import { ProviderError } from '../providers/askProvider';
import type { BurnedSource } from './burnedSources';
import type { Outline } from './outline';

/** Borders are simplified, small islands are missing, and fires cross borders. */
const BORDER_SLACK_KM = 50;

type Placement = 'right' | 'either' | 'swapped' | 'elsewhere';

const judge = (asGiven: boolean, mirrored: boolean): Placement =>
  asGiven ? (mirrored ? 'either' : 'right') : mirrored ? 'swapped' : 'elsewhere';

const mirror = ([west, south, east, north]: Box): Box => [south, west, north, east];

function placementOf({ area, anchor, boxes }: Outline, source: BurnedSource): Placement {
  const [lon, lat] = anchor;
  const { countryCode } = area;
  if (countryCode) {
    const byCountry = judge(
      isNearCountry(countryCode, lat, lon, BORDER_SLACK_KM),
      Math.abs(lon) < 90 && isNearCountry(countryCode, lon, lat, BORDER_SLACK_KM),
    );
    // Neither fits for a wrong label or a far island. The box decides then.
    if (byCountry !== 'elsewhere') return byCountry;
  }
  return judge(
    boxes.some((box) => boxesMeet(box, source.box)),
    boxes.some((box) => boxesMeet(mirror(box), source.box)),
  );
}

/**
 * The outlines that lie in their country, or else in the box that was asked for. Near the line where latitude equals
 * longitude an outline fits either way round, so the others decide whether the reply as a whole can be trusted.
 */
export function checkPlacement(outlines: Outline[], source: BurnedSource): Outline[] {
  const placements = outlines.map((outline) => placementOf(outline, source));
  const count = (placement: Placement): number => placements.filter((found) => found === placement).length;
  if (count('swapped') > count('right')) throw new ProviderError('latitude and longitude are swapped');
  if (count('elsewhere') > outlines.length / 2)
    throw new ProviderError('the outlines are for another part of the world');
  return outlines.filter((_, at) => placements[at] === 'right' || placements[at] === 'either');
}

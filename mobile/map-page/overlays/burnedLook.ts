// How burned areas look. The app's legend draws from this file too, so it uses nothing of the page or the DOM.
import { BURNED_COLORS } from '../../constants/palette';
import type { Look } from '../bridge/scene';

/** By age step, newest first. Older burns are both bluer and fainter, so age reads without hue. */
const FILL_OPACITY = [0.38, 0.26, 0.15];

/** The radius of a mark, and of a group from ten and from a hundred burns. */
export const BURN_MARK_RADIUS = { single: 3.5, few: 5, tens: 6.5, hundreds: 8.5 } as const;

export interface BurnLook {
  color: string;
  fillOpacity: number;
}

/** One for each age step. Imagery counts as dark. */
export const burnLooks = ({ style, theme }: Pick<Look, 'style' | 'theme'>): BurnLook[] =>
  BURNED_COLORS.map((colors, step) => ({
    color: colors[style === 'standard' ? theme : 'dark'],
    fillOpacity: FILL_OPACITY[step],
  }));

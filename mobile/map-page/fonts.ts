import medium from '@fontsource/montserrat/files/montserrat-latin-500-normal.woff2';
import bold from '@fontsource/montserrat/files/montserrat-latin-700-normal.woff2';
import mediumExtended from '@fontsource/montserrat/files/montserrat-latin-ext-500-normal.woff2';
import boldExtended from '@fontsource/montserrat/files/montserrat-latin-ext-700-normal.woff2';
import type { StyleSpecification } from 'maplibre-gl';

const LATIN = ['U+0000-00FF', 'U+0131', 'U+0152-0153', 'U+02BB-02BC', 'U+2000-206F'];
const LATIN_EXTENDED = ['U+0100-02BA', 'U+1E00-1E9F'];

const facesOf = (latin: string, extended: string) => [
  { url: latin, 'unicode-range': LATIN },
  { url: extended, 'unicode-range': LATIN_EXTENDED },
];

/** Labels in other scripts take the phone's own fonts. */
export const FONT_FACES: StyleSpecification['font-faces'] = {
  'Montserrat Medium': facesOf(medium, mediumExtended),
  'Montserrat Bold': facesOf(bold, boldExtended),
};

export const BADGE_FONT = 'Badge, sans-serif';

export async function loadBadgeFont(): Promise<void> {
  document.fonts.add(await new FontFace('Badge', `url(${bold})`).load());
}

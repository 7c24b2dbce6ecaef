import { useTranslation } from 'react-i18next';
import type { Language } from '@wildfire-map/core/models/preferences';

/** The language on screen, with "system" resolved. */
export const useLanguage = (): Language => (useTranslation().i18n.language === 'fr' ? 'fr' : 'en');

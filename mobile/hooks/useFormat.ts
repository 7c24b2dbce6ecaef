import { createFormat, type Format } from '@/services/createFormat';
import { useLanguage } from './useLanguage';
import { usePreferences } from './usePreferences';

// Shared between components, because making a number format is slow on Hermes.
const formats = new Map<string, Format>();

function formatFor(...settings: Parameters<typeof createFormat>): Format {
  const key = settings.join();
  const format = formats.get(key) ?? createFormat(...settings);
  formats.set(key, format);
  return format;
}

export function useFormat(): Format {
  const units = usePreferences((preferences) => preferences.units);
  return formatFor(useLanguage(), units);
}

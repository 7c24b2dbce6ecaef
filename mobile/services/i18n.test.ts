import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

const entries = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
  );

const english = new Map(entries(en));
const french = new Map(entries(fr));
const placeholders = (text) => [...new Set(text.match(/{{\w+/g))].sort();

test('both languages have the same strings', () => {
  const keys = (strings) => [...strings.keys()].filter((key) => !key.endsWith('_many')).sort();
  expect(keys(french)).toEqual(keys(english));
});

test('a translation keeps its placeholders', () => {
  const differing = [...english].filter(
    ([key, text]) =>
      !key.endsWith('_one') && String(placeholders(text)) !== String(placeholders(french.get(key) ?? '')),
  );
  expect(differing).toEqual([]);
});

test('every French plural has the form that whole millions take', () => {
  const plurals = [...french.keys()].filter((key) => key.endsWith('_other'));
  expect(plurals.filter((key) => !french.has(key.replace(/other$/, 'many')))).toEqual([]);
});

test('French counts 0 as singular on an engine without plural rules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const t = jest.requireActual('./i18n').i18n.getFixedT('fr');
      expect(t('detail.trend.new.note', { count: 0, last: '0' })).toMatch(/^0 détection /);
      expect(t('detail.trend.new.note', { count: 2, last: '2' })).toMatch(/^2 détections /);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

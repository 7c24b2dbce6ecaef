import { expect, test } from 'vitest';
import { resolveLanguage } from './preferences';

test('a chosen language wins over the device', () => {
  expect(resolveLanguage('en', ['fr'])).toBe('en');
});

test('"system" takes the first device language that the app speaks, else English', () => {
  expect(resolveLanguage('system', ['br', null, 'fr', 'en'])).toBe('fr');
  expect(resolveLanguage('system', ['de'])).toBe('en');
});

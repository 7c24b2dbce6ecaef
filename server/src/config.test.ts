import { expect, test } from 'vitest';
import { readConfig } from './config';

test('needs no setting, and listens on this machine alone', () => {
  expect(readConfig({})).toMatchObject({ PORT: 8080, HOST: '127.0.0.1', DATA_DIR: 'data' });
});

test('an empty setting counts as unset', () => {
  expect(readConfig({ PORT: '', FIRMS_KEY: '', FIRMS_URL: '' })).toEqual(readConfig({}));
});

test('an origin loses its final slash, since paths are appended to it', () => {
  expect(readConfig({ FIRMS_URL: 'http://127.0.0.1:9000/' }).FIRMS_URL).toBe('http://127.0.0.1:9000');
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['CONTACT', 'a@example.org\r\nX-Other: 1'],
  ['FIRMS_KEY', '../secret'],
  ['WEATHER_URL', 'ftp://example.org'],
  ['EFFIS_URL', 'example.org'],
])('refuses %s=%j by name, without repeating the value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must `));
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});

test('names every bad setting at once', () => {
  expect(() => readConfig({ PORT: 'x', FIRMS_URL: 'y' })).toThrow(/PORT.*\nFIRMS_URL/);
});

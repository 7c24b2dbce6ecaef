import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { removeSharedFile, shareJson } from './shareJson';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('hands the share sheet a JSON file, and can remove it', async () => {
  await shareJson('data.json', '{"first":1}');
  await shareJson('data.json', '{"second":2}');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect([await new File(uri).text(), options.mimeType]).toEqual(['{"second":2}', 'application/json']);
  await removeSharedFile();
  expect(new File(uri).exists).toBe(false);
});

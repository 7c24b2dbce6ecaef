import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'export');

/** The receiving app may read the file after the sheet has closed, so it is removed only at the next launch or erasure. */
export async function removeSharedFile(): Promise<void> {
  if (folder().exists) folder().delete();
}

/** Opens the system's share sheet. */
export async function shareJson(name: string, text: string): Promise<void> {
  await removeSharedFile();
  folder().create();
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

/** Opens the system's share sheet, from which the file can be saved or sent. */
export async function shareJsonFile(name, json) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The app that received a file may read it after the sheet closes, so files go at sign-out. */
export function removeSharedFiles() {
  const shared = folder();
  if (shared.exists) shared.delete();
}

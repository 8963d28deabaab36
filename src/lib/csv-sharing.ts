import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from which the user can save or send the file. */
export async function shareCsv(csv: string, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

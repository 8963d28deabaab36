import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Downloads a PDF and hands it to the system. */
export async function openRemotePdf(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const destination = new File(Paths.cache, fileName);
  const { uri } = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  // Android's share sheet lists recipients and not viewers, but its print preview shows the pages.
  if (Platform.OS === 'android') await printAsync({ uri });
  else await shareAsync(uri, { UTI: 'com.adobe.pdf' });
}

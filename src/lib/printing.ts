import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. expo-print defaults to US Letter.
const A4_SIZE = { width: 595, height: 842 };
// Only iOS reads these. Android reads the document's own `@page` margin, which should be 40pt too.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/**
 * Prints self-contained `html` on A4 and opens the share sheet. `fileName` includes `.pdf`, and
 * must not name a patient.
 */
export async function shareHtmlAsPdf(html: string, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: MARGINS });
  const file = new File(uri);
  await file.move(new File(Paths.cache, fileName), { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

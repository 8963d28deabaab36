import { downloadBlob } from './browser-download';

export async function shareCsv(csv: string, fileName: string): Promise<void> {
  downloadBlob(new Blob([csv], { type: 'text/csv' }), fileName);
}

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Named byte arrays that are too large for AsyncStorage. They are left out of backups. */
export class BlobStore {
  constructor(private readonly storeName: string) {}

  async readBlob(name: string): Promise<Uint8Array | null> {
    const file = new File(this.getDirectory(), name);
    return file.exists ? file.bytes() : null;
  }

  async writeBlob(name: string, bytes: Uint8Array): Promise<void> {
    const file = new File(this.getDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }

  async deleteBlob(name: string): Promise<void> {
    const file = new File(this.getDirectory(), name);
    if (file.exists) file.delete();
  }

  async deleteAll(): Promise<void> {
    const directory = this.getDirectory();
    if (directory.exists) directory.delete();
  }

  private getDirectory(): Directory {
    // iOS backs up the document directory. On Android the app config turns all backups off.
    return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, this.storeName);
  }
}

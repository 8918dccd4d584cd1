import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange } from '../core/fileExchange';

export const systemFileExchange: FileExchange = {
  async pickFile() {
    // On Android the picker copies on the main thread, and before the caller can check the size.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, uri: file.uri, byteCount: file.size, readBytes: () => file.bytes() };
  },

  shareFile: ({ name, uri, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};

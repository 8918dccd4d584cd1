import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../core/fileExchange';

export const systemFileExchange: FileExchange = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, uri: file.uri, byteCount: file.size, readBytes: () => file.bytes() };
  },

  shareFile: ({ name, uri, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};

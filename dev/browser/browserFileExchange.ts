import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '../../src/core/fileExchange';

export const browserFileExchange: FileExchange = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      uri: URL.createObjectURL(file),
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareFile({ name, uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
};

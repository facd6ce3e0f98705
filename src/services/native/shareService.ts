import QuickCrypto from 'react-native-quick-crypto';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareService } from '../types';

async function openShareSheet(options: ShareOptions) {
  await Share.open({ ...options, failOnCancel: false });
}

/** Android's share module ignores a file path that has no scheme. */
function convertToFileUri(uri: string) {
  return uri.startsWith('/') ? `file://${uri}` : uri;
}

export const shareService: ShareService = {
  shareText: ({ title, text }) =>
    openShareSheet({ title, subject: title, message: text }),

  shareImage: ({ title, uri }) =>
    openShareSheet({ title, url: convertToFileUri(uri), type: 'image/png' }),

  shareFile: ({ title, uri, mimeType }) =>
    openShareSheet({ title, url: convertToFileUri(uri), type: mimeType }),

  shareTextFile({ fileName, mimeType, text }) {
    const base64 = QuickCrypto.Buffer.from(text, 'utf8').toString('base64');
    // With the singular `url` and `filename`, Android appends its own extension.
    return openShareSheet({
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [fileName],
      type: mimeType,
      useInternalStorage: true,
    });
  },
};

import Share, { type ShareOptions } from 'react-native-share';
import type { ShareService } from '../sharing';

async function openShareSheet(content: ShareOptions): Promise<boolean> {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return success;
}

export const share: ShareService = {
  shareText: message => openShareSheet({ message }),
  shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),
};

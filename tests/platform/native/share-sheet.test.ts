import { Share } from 'react-native';

import { nativeShareSheet } from '@/platform/native/share-sheet';

const share = jest.spyOn(Share, 'share');

test('shares the text as the message, which both platforms support', async () => {
  share.mockResolvedValue({ action: Share.sharedAction, activityType: null });
  await nativeShareSheet.shareText('உதயம் 6:35');
  expect(share).toHaveBeenLastCalledWith({ message: 'உதயம் 6:35' });
});

test('resolves when the user dismisses the sheet', async () => {
  share.mockResolvedValue({ action: Share.dismissedAction, activityType: null });
  await expect(nativeShareSheet.shareText('Sunrise')).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  share.mockRejectedValue(new Error('Failed to open share dialog'));
  await expect(nativeShareSheet.shareText('Sunrise')).rejects.toThrow('Failed to open share dialog');
});

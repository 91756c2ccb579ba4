import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { videoSharing } from '.';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet gets a named copy, which outlives the take', async () => {
  const take = new File(Paths.document, 'take.mov');
  take.create();
  take.write('footage');
  await videoSharing.share(take.uri, 'squat.mov');
  take.delete();

  const shared = new File(shareAsync.mock.calls[0][0]);
  expect([shared.name, await shared.text()]).toEqual(['squat.mov', 'footage']);
});

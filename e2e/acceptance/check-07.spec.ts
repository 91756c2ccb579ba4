import { expect, openAs, testWithOwnServer } from '../support';
import { verifyAll, verifyTake } from '../support/takes';

testWithOwnServer(
  'a deadlift verified 91 days ago has lapsed, and takes its lifter off the rankings',
  async ({ page, server, lifter, judge }) => {
    await verifyTake(lifter, judge, 'deadlift', 290);
    await server.moveClock(2);
    for (const person of [lifter, judge]) person.session = await person.authenticate();
    await verifyAll(lifter, judge, { bodyweight: 90, squat: 250, bench: 160 });
    await openAs(page, lifter, '/rankings?scope=world');
    await expect(page.getByTestId('board-row')).toContainText(lifter.handle);

    await server.moveClock(89);
    await openAs(page, lifter);
    await expect(page.getByTestId('record-deadlift')).toContainText(/290 kg.*Lapsed/);
    await expect(page.getByTestId('record-squat')).toContainText('1 day left');
    await expect(page.getByTestId('unranked-card')).toContainText('Unranked');

    for (const scope of ['world', 'country']) {
      await page.goto(`/app/rankings?scope=${scope}`);
      await expect(page.getByText('Nobody is ranked here yet')).toBeVisible();
    }
  },
);

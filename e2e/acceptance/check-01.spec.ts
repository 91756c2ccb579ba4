import { button } from '../lifting/steps';
import { expect, openAs, test } from '../support';

test('a new account sees the unranked empty state and both actions', async ({ page, lifter }) => {
  await openAs(page, lifter);
  await expect(page.getByTestId('unranked-card')).toContainText(
    'Verify your bodyweight and three lifts to get ranked',
  );

  for (const action of ['Weigh-in', 'Record PR']) {
    await button(page, action).click();
    await expect(page.getByRole('heading', { name: action })).toBeVisible();
    await button(page, 'Back').click();
  }
});

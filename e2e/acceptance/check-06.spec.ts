import { button, expectSubmitted, film, judgeOpenItem } from '../lifting/steps';
import { DESKTOP, expect, openAs, PASSWORD, testWithOwnServer, uniqueName } from '../support';

const TAKES = [
  { kind: 'bodyweight', weight: '90', title: /^Weigh-in/ },
  { kind: 'squat', weight: '250', title: /^Squat/ },
  { kind: 'bench', weight: '160', title: /^Bench press/ },
  { kind: 'deadlift', weight: '290', title: /^Deadlift/ },
];

// DOTS gives 452.6 for these weights. The older Wilks formula gives about 446.
testWithOwnServer(
  'a man of 90 kg signs up, films a 700 kg total, and is a ranked "problem" once it is judged',
  async ({ page, newDevice, judge }) => {
    const handle = uniqueName('new');
    await page.goto('/app/');
    await button(page, 'Get started').click();
    await page.getByLabel('Email').fill(`${handle}@example.com`);
    await page.getByLabel('Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await page.getByLabel('Handle').fill(handle);
    await page.getByLabel('Display name').fill('New Lifter');
    await page.getByRole('radio', { name: 'Male', exact: true }).click();
    await button(page, 'Continue').click();

    for (const { kind, weight } of TAKES) {
      await page.getByTestId(`record-${kind}`).click();
      await film(page, weight);
      await expectSubmitted(page);
      await button(page, 'Back').click();
    }
    await expect(page.getByTestId('unranked-card')).toContainText('4 on the way');

    const desk = await newDevice();
    await desk.setViewportSize(DESKTOP);
    await openAs(desk, judge, '/judge');
    await desk.getByRole('button', { name: /Weigh-in.*90 kg/ }).click();
    for (const { title } of TAKES) await judgeOpenItem(desk, title, /Approve/);

    // No reload: the app hears of the verdicts by itself.
    const score = page.getByTestId('score-card');
    await expect(score).toContainText('452.6', { timeout: 45_000 });
    await expect(score).toContainText('problem');
    await expect(page.getByTestId('country-rank')).toContainText('#1 of 1');
    await expect(page.getByTestId('world-rank')).toContainText('#1 of 1');

    await page.getByTestId('country-rank').click();
    for (const board of ['Country', 'World']) {
      await page.getByRole('radio', { name: board }).click();
      await expect(page.getByRole('radio', { name: board })).toBeChecked();
      await expect(page.getByTestId('board-row')).toHaveAccessibleName(
        new RegExp(`^Rank 1, ${handle} \\(you\\), problem, score 452.6`),
      );
    }
  },
);

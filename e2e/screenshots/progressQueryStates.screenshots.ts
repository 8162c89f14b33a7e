import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { interceptQueries } from '../support/interceptQueries';

const AVERAGES_SQL = 'AVG(';
const GOAL_SQL = 'ORDER BY revision > 0';

test.beforeEach(async ({ app, account }) => {
  await account.addProfile({ name: 'Daniel' });
  await account.addProfile({ name: 'Alexandria Wellesley', isOwner: false });
  await app.launchSignedIn(account);
});

test('failed and pending averages', async ({ app, page }) => {
  await interceptQueries(page, AVERAGES_SQL, 'fail');
  await app.openTab('Stats');
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'stats-error');

  await app.openTab('Report');
  await captureScreen(page, 'report-error');

  await interceptQueries(page, AVERAGES_SQL, 'suspend');
  await app.getButton('Try again').click();
  await captureScreen(page, 'report-loading');

  await app.openTab('Stats');
  await captureScreen(page, 'stats-loading');
});

test('failed and pending goal', async ({ app, page }) => {
  await interceptQueries(page, GOAL_SQL, 'fail');
  await app.getButton('Daniel, switch profile').click();
  await app.getText('Alexandria Wellesley').click();
  await app.getButton('Goal couldn’t be loaded').click();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'goal-error');

  await interceptQueries(page, GOAL_SQL, 'suspend');
  await app.getButton('Try again').click();
  await captureScreen(page, 'goal-loading');
});

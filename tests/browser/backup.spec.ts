import { PASSWORD } from '../support/api';
import { expect, skipTo, startClock, test } from '../support/browser';
import { cardIn, dueWords, range, recordOf } from '../support/histories';

test('a new phone sends nothing over 300 learned words until the learner has seen both sides and chosen', async ({
  page,
  learner,
}) => {
  const { find, api } = learner;
  const account = await api.signUp();
  const record = recordOf({ cards: range(300).map((id) => cardIn(3, id)) });
  await api.put(account.token, record);
  await learner.open();
  await find('learn').click();
  await learner.pick(true);
  await learner.quit();
  await learner.signIn(account);
  await expect(find('last-backup')).toHaveText('1 March 2027, 10:00');

  await find('back-up').click();
  await expect(find('side')).toContainText([/Words learned: 300.*1 March 2027/, /Words learned: 0.*\d{4}/]);
  await expect(page.getByRole('dialog').getByRole('button').first()).toHaveText('Restore');
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect((await api.get(account.token)).body).toEqual(record);

  await find('back-up').click();
  await find('conflict-replace').click();
  await expect(find('banner')).toHaveText('Your progress is backed up.');
  expect(JSON.parse((await api.get(account.token)).body.payload).cards).toHaveLength(1);
});

test('after signing up, Restore finds no backup and changes nothing', async ({ learner }) => {
  const { find } = learner;
  await learner.open();
  await find('learn').click();
  await learner.pick(true);
  await learner.quit();
  await learner.tab('backup');
  await find('email').fill(`new-${Date.now()}@example.com`);
  await find('password').fill(PASSWORD);
  await find('sign-up').click();
  await learner.restore();
  await expect(find('banner')).toHaveText('No backup found');
  await learner.tab('play');
  await expect(find('due-status')).toContainText('next review');
});

test('a refusal is explained, a revoked token asks to sign in again, and the account can be deleted', async ({
  page,
  learner,
}) => {
  const { find, api } = learner;
  await learner.openWith(dueWords([1]));
  const account = await learner.account();
  const [token] = (await page.evaluate(() => localStorage.getItem('account'))).split(' ');
  await api.call('POST', '/auth/signout', { token });
  await learner.restore();
  await expect(find('banner')).toHaveText('Please sign in again.');

  await find('email').fill(account.email);
  await find('password').fill('not my password');
  await find('sign-in').click();
  await expect(find('banner')).toHaveText('Wrong e-mail or password.');

  await learner.signIn(account);
  await find('delete-account').click();
  await find('password').fill('not my password');
  await find('confirm').click();
  await expect(page.getByRole('dialog')).toContainText('Wrong password.');
  await find('password').fill(PASSWORD);
  await find('confirm').click();
  await expect(find('banner')).toHaveText('Your account has been deleted.');
  expect((await api.get(account.token)).status).toBe(401);
  await learner.tab('play');
  await expect(find('due-count')).toHaveText('1');
});

test('a slow restore ends a quiz that was begun meanwhile', async ({ page, learner }) => {
  const { find } = learner;
  await learner.openWith(dueWords([1, 2]));
  let release;
  await page.route('**/backup', (route) => void (release = () => route.continue()));
  await learner.tab('backup');
  await find('restore').click();
  await find('confirm').click();
  await learner.tab('play');
  await find('review').click();
  await learner.answer([true]);
  await release();
  await expect(find('due-count')).toHaveText('2');
});

test('answers on either side of the clock change stand on their own dates among 14', async ({
  page,
  learner,
}) => {
  await startClock(page, Date.parse('2027-10-30T00:30+02:00'));
  await learner.open();
  for (const next of ['2027-10-31T23:30+01:00', '2027-11-02T12:00+01:00']) {
    await learner.find('learn').click();
    await learner.pick(true);
    await learner.quit();
    await skipTo(page, Date.parse(next));
  }
  await learner.tab('stats');
  const dates = [
    ...range(12, 20).map((date) => `${date} October: ${date >= 30 ? 1 : 0}`),
    '1 November: 0',
    '2 November: 0',
  ];
  await expect(learner.find('chart')).toHaveAccessibleName(dates.join('; '));
});

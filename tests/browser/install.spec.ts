import { appendFileSync, cpSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { LANGUAGES } from '../../locales/languages';
import { expect, installed, test } from '../support/browser';
import { dueWords } from '../support/histories';
import { learnerOn, messagesIn } from '../support/learner';
import { removeFolder, scratchFolder, spawnServer } from '../support/serverProcess';

test('a second tab says that the app is open elsewhere, and takes over when the first closes', async ({
  page,
  context,
  server,
  learner,
}) => {
  await learner.openWith(dueWords([1, 2]));
  const second = await context.newPage();
  await second.goto(server.url);
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('due-count')).toHaveText('2');
});

test('an unreadable profile is reported, and choosing settings again keeps the progress', async ({
  page,
  learner,
}) => {
  await learner.openWith(dueWords([1, 2]));
  await page.evaluate(() => localStorage.setItem('profile', '{"lang":'));
  await page.reload();
  await expect(page.getByText('Your settings could not be read.')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('profile'))).toBe('{"lang":');
  await page.getByRole('button', { name: 'Choose settings again' }).click();
  await learner.find('language-en').click();
  await learner.find('start').click();
  await expect(learner.find('due-count')).toHaveText('2');
});

test('a setting that cannot be saved is reported and taken back', async ({ page, learner }) => {
  await learner.open();
  await learner.tab('profile');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('quota');
    };
  });
  await learner.find('choice-30').click();
  await expect(learner.find('banner')).toContainText('could not be saved');
  await expect(learner.find('choice-10')).toBeChecked();
});

test('System mode follows a change made while a tab was out of view', async ({ page, learner }) => {
  await learner.open();
  await learner.tab('profile');
  await page.emulateMedia({ colorScheme: 'dark' });
  await learner.tab('play');
  await expect(learner.find('surah-1')).toHaveCSS('background-color', 'rgb(30, 41, 59)');
});

test('any address opens a screen, and files come compressed', async ({ page, server, learner }) => {
  await learner.open();
  for (const [path, id] of [
    ['backup', 'email'],
    ['quiz', 'learn'],
    ['results', 'learn'],
    ['no-such-page', 'learn'],
    ['onboarding', 'learn'],
  ]) {
    const response = await page.goto(`${server.url}/${path}`);
    expect(response.headers()['content-encoding']).toBe('br');
    await expect(learner.find(id)).toBeVisible();
  }
});

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it has asked to keep its storage, and its manifest and icons are fit to install', async ({
    page,
    context,
    server,
    learner,
  }) => {
    await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
    await learner.open();
    await installed(page);
    expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
    const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
    expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
    for (const { src } of JSON.parse(data).icons)
      expect((await fetch(server.url + src)).headers.get('content-type')).toBe('image/png');
  });

  test('it starts and quizzes with the network off in all 30 languages, Dhivehi in its bundled font', async ({
    page,
    context,
    learner,
  }) => {
    test.slow();
    await learner.open();
    await installed(page);
    await context.setOffline(true);
    for (const { code, script } of LANGUAGES) {
      await page.evaluate((profile) => localStorage.setItem('profile', JSON.stringify(profile)), {
        ...(await learner.profile()),
        lang: code,
      });
      await page.reload();
      await expect(learner.find('learn')).toHaveText(messagesIn(code).play.learnNew);
      await learner.find('learn').click();
      expect((await learner.question()).right).not.toBe(-1);
      if (script !== 'Thaana') continue;
      const option = learner.find('option').first().locator('[lang=dv]');
      await expect(option).toHaveCSS('direction', 'rtl');
      await expect(option).toHaveCSS('font-family', 'Thaana');
      expect(
        await page.evaluate(() => [...document.fonts].find(({ family }) => family === 'Thaana').status),
      ).toBe('loaded');
    }
  });

  test('it takes an update at a later launch and keeps the progress', async ({ page }) => {
    const folder = scratchFolder();
    const web = (name) => join(folder, 'dist', 'web', name);
    cpSync('dist', join(folder, 'dist'), { recursive: true });
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
    const server = await spawnServer({}, join(folder, 'dist', 'server.js'));
    const learner = learnerOn(page, server.url);
    await learner.openWith(dueWords([1, 2, 3]));
    await installed(page);

    for (const name of ['index.html.br', 'index.html.gz', 'sw.js.br', 'sw.js.gz']) rmSync(web(name));
    appendFileSync(web('index.html'), '<i id="next-release"></i>');
    writeFileSync(
      web('sw.js'),
      readFileSync(web('sw.js'), 'utf8').replace(/("index\.html",revision:")/, '$1next'),
    );
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);
    await expect(page.locator('#next-release')).toHaveCount(0);

    await page.reload();
    await expect(page.locator('#next-release')).toHaveCount(1);
    await expect(learner.find('due-count')).toHaveText('3');
    await server.stop();
    removeFolder(folder);
  });
});

import { testDevice } from '../../../tests/support/testDevice';
import { openSuggestionQueue } from './suggestionQueue';

const DRAFT = { type: 'idea', wordId: null, text: 'Please add audio.', lang: 'en' };
let device, send, items;

const open = () =>
  openSuggestionQueue(device, { onChange: (changed) => (items = changed), onError: jest.fn() });
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => {
  jest.useFakeTimers();
  send = jest.fn().mockResolvedValue(undefined);
  device = testDevice({ sendSuggestion: send });
});
afterEach(() => jest.useRealTimers());

test('offline it waits without using an attempt, survives a restart, and is then sent once with its six fields', async () => {
  device.setOnline(false);
  await (await open()).add(DRAFT);
  await pass(3600);
  expect(items).toMatchObject([{ status: 'pending', attempts: 0 }]);

  device = { ...testDevice({ sendSuggestion: send }), suggestionSlot: device.suggestionSlot };
  await open();
  device.setOnline(true);
  await pass(3600);
  await open();
  await pass(3600);
  expect(items).toMatchObject([{ status: 'sent' }]);
  expect(send.mock.calls).toEqual([[{ ...DRAFT, id: items[0].id, createdAt: '2027-03-01T09:00:00.000Z' }]]);
});

test('online it backs off, fails after five attempts, and Retry starts again from none', async () => {
  send.mockRejectedValue(new Error('down'));
  const queue = await open();
  await queue.add(DRAFT);
  await pass(1);
  expect(send).toHaveBeenCalledTimes(1);
  await pass(3600);
  expect(send).toHaveBeenCalledTimes(5);
  expect(items).toMatchObject([{ status: 'failed' }]);

  await queue.retry(items[0].id);
  await pass(1);
  expect(items).toMatchObject([{ status: 'pending', attempts: 1 }]);
  send.mockResolvedValue(undefined);
  await pass(10);
  expect(items).toMatchObject([{ status: 'sent' }]);
});

test('losing the connection in the middle of a call uses no attempt', async () => {
  send.mockImplementation(async () => {
    device.setOnline(false);
    throw new Error('cut');
  });
  await (await open()).add(DRAFT);
  await pass(3600);
  expect(items).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test.each([
  ['  123456789  ', false],
  ['1234567890', true],
  ['🌙'.repeat(9), false],
  [`${'🌙'.repeat(1000)}\n`, true],
  ['a'.repeat(1001), false],
])('length is counted in code points after trimming (case %#)', async (text, isAccepted) => {
  const refusal = await (await open()).add({ ...DRAFT, text }).catch(({ code }) => code);
  expect(refusal).toBe(isAccepted ? undefined : 'invalid_text');
});

test('a queue that cannot be read is reported and left as it is', async () => {
  device.suggestionSlot.value = '[{"id":';
  await expect(open()).rejects.toThrow('unreadable_suggestions');
  expect(device.suggestionSlot.value).toBe('[{"id":');
});

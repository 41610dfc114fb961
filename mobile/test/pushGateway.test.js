import { createLocalPushGateway } from '@/services/PushGateway';
import { phone } from './support/phoneNotifications';

const PICKS = [{ title: '仓库分拣员' }, { title: '保安' }];

const march = (day, hour = 9, minute = 0) => new Date(2031, 2, day, hour, minute);
const scheduledTimes = () =>
  [...phone.scheduled.values()].map(({ trigger }) => new Date(trigger.timestamp));

async function registeredGateway(now, picks = PICKS) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate'] });
  const server = { readPicks: jest.fn(async () => picks), recordDigest: jest.fn() };
  const gateway = createLocalPushGateway(server);
  return { ...server, gateway, token: await gateway.register() };
}

afterEach(() => jest.useRealTimers());

test('before 09:00, matches are announced today and on the next two mornings', async () => {
  const { gateway, token, recordDigest } = await registeredGateway(march(10, 8, 59));
  await gateway.setEnabled(true);

  expect(token).toBe('local');
  expect(scheduledTimes()).toEqual([march(10), march(11), march(12)]);
  expect(phone.scheduled.get('digest-2031-03-10').content).toMatchObject({
    title: 'Today’s picks',
    body: '2 jobs for you, such as 仓库分拣员',
  });
  expect(recordDigest).not.toHaveBeenCalled();
});

test.each([0, 1])('%i minutes past 09:00, the first digest is tomorrow’s', async (minute) => {
  const { gateway } = await registeredGateway(march(10, 9, minute));
  await gateway.setEnabled(true);
  expect(scheduledTimes()).toEqual([march(11), march(12), march(13)]);
});

test('with no matches nothing is scheduled, and what was scheduled goes', async () => {
  const { gateway, readPicks } = await registeredGateway(march(10, 8));
  await gateway.setEnabled(true);
  readPicks.mockResolvedValue([]);
  await gateway.setEnabled(true);
  expect(scheduledTimes()).toEqual([]);
});

test('a refused permission gives no token, schedules nothing and is not asked for again', async () => {
  phone.answer = 'denied';
  const { gateway, token } = await registeredGateway(march(10, 8));
  await gateway.setEnabled(true);

  expect([token, await gateway.register()]).toEqual([null, null]);
  expect(phone.timesAsked).toBe(1);
  expect(scheduledTimes()).toEqual([]);
});

test('a morning that has passed is recorded, and not scheduled again if the clock goes back', async () => {
  const { gateway, recordDigest } = await registeredGateway(march(10, 8));
  await Promise.all([gateway.setEnabled(true), gateway.setEnabled(true)]);

  jest.setSystemTime(march(11, 12));
  await gateway.setEnabled(true);
  expect(recordDigest.mock.calls).toEqual([[march(11).toISOString()]]);
  expect(scheduledTimes()).toEqual([march(12), march(13), march(14)]);

  jest.setSystemTime(march(11, 7));
  await gateway.setEnabled(true);
  expect(scheduledTimes()).toEqual([march(12), march(13), march(14)]);
});

test('while the picks cannot be read, the planned mornings stay', async () => {
  const { gateway, readPicks } = await registeredGateway(march(10, 8));
  await gateway.setEnabled(true);
  readPicks.mockRejectedValue({ reason: 'unreachable' });
  await expect(gateway.setEnabled(true)).rejects.toEqual({ reason: 'unreachable' });
  expect(scheduledTimes()).toHaveLength(3);
});

test('switching off wins over planning that is still under way', async () => {
  const { gateway } = await registeredGateway(march(10, 8));
  await Promise.all([gateway.setEnabled(true), gateway.setEnabled(false)]);
  expect(scheduledTimes()).toEqual([]);
});

test('a tap is reported once, also the one that started the app', async () => {
  const { gateway } = await registeredGateway(march(10, 10));
  const handler = jest.fn();
  phone.tap('digest-2031-03-10');
  gateway.onReceive(handler)();
  const stop = gateway.onReceive(handler);
  phone.tap('digest-2031-03-11');
  stop();
  expect(handler.mock.calls).toEqual([
    [{ id: 'digest-2031-03-10' }],
    [{ id: 'digest-2031-03-11' }],
  ]);
});

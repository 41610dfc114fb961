import { createFormats } from '@/utils/format';

const zh = createFormats('zh');
const en = createFormats('en');

test('pay is a grouped range with its unit, and a monthly estimate', () => {
  expect(zh.pay({ payMin: 5000, payMax: 7000, payUnit: 'month' })).toBe('¥5,000–7,000/月');
  expect(en.pay({ payMin: 25, payMax: 25, payUnit: 'hour' })).toBe('¥25/hr');
  expect(en.monthlyPay({ payMin: 200, payMax: 250, payUnit: 'day' })).toBe('¥4,350–5,438/mo');
  expect(en.money(1_000_000)).toBe('¥1,000,000');
});

test('distance turns from metres to kilometres without showing 1000 m', () => {
  const shown = [0, 0.354, 0.996, 1.26, 1234.5].map(en.distance);
  expect(shown).toEqual(['0 m', '350 m', '1 km', '1.3 km', '1,235 km']);
});

test('time left rounds up, so that it never reads as nothing', () => {
  expect([0, 61, 79_199].map(en.timeLeft)).toEqual(['1 minute', '2 minutes', '22 hours']);
});

test('a time slightly ahead of the clock is "just now"', () => {
  const now = Date.parse('2030-03-10T04:00:00Z');
  expect(en.ago('2030-03-10T04:05:00Z', now)).toBe('just now');
  expect(zh.ago('2030-03-07T03:00:00Z', now)).toBe('3 天前');
});

import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDuration } from 'date-fns/formatDuration';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { monthlyPay } from '@domain/pay.js';

const CONVENTIONS = {
  zh: {
    locale: zhCN,
    day: 'M月d日',
    dayWithYear: 'yyyy年M月d日',
    per: { month: '月', day: '天', hour: '小时' },
    metres: '米',
    kilometres: '公里',
    justNow: '刚刚',
  },
  en: {
    locale: enUS,
    day: 'd MMM',
    dayWithYear: 'd MMM yyyy',
    per: { month: 'mo', day: 'day', hour: 'hr' },
    metres: ' m',
    kilometres: ' km',
    justNow: 'just now',
  },
};
const MINUTE_MS = 60_000;

const grouped = (amount) => String(Math.round(amount)).replace(/\B(?=(\d{3})+$)/g, ',');

/** Display formats in one language. Components get them from `useFormat()`. */
export function createFormats(language) {
  const words = CONVENTIONS[language];
  const { locale } = words;

  function pay({ payMin, payMax = payMin, payUnit = 'month' }) {
    const range = payMin === payMax ? grouped(payMin) : `${grouped(payMin)}–${grouped(payMax)}`;
    return `¥${range}/${words.per[payUnit]}`;
  }
  const day = (when, now = Date.now()) =>
    format(when, isSameYear(when, now) ? words.day : words.dayWithYear, { locale });
  const time = (when) => format(when, 'HH:mm');

  return {
    money: (amount) => `¥${grouped(amount)}`,
    pay,
    monthlyPay: ({ payMin, payMax, payUnit }) =>
      pay({ payMin: monthlyPay(payMin, payUnit), payMax: monthlyPay(payMax, payUnit) }),
    distance(km) {
      const metres = Math.round(km * 100) * 10;
      if (metres < 1000) return `${metres}${words.metres}`;
      return `${grouped(km).length > 2 ? grouped(km) : Number(km.toFixed(1))}${words.kilometres}`;
    },
    date: (when) => format(when, words.dayWithYear, { locale }),
    day,
    time,
    dateTime: (when) => `${day(when)} ${time(when)}`,
    timeOrDay: (when, now = Date.now()) => (isSameDay(when, now) ? time(when) : day(when, now)),
    // A phone's clock can run behind the server's, so a time in the future is "just now" too.
    ago: (when, now = Date.now()) =>
      now - new Date(when) < MINUTE_MS
        ? words.justNow
        : formatDistanceStrict(when, now, { addSuffix: true, roundingMethod: 'floor', locale }),
    elapsed: (when, now = Date.now()) =>
      formatDistanceStrict(when, now, { roundingMethod: 'floor', locale }),
    timeLeft(seconds) {
      const minutes = Math.max(1, Math.ceil(seconds / 60));
      return formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 }, { locale });
    },
    placeName: (place) => (language === 'en' && place.nameEn) || place.name,
  };
}

/** "99+" for a count past `largest`. */
export const formatCount = (count, largest = 99) => (count > largest ? `${largest}+` : count);

// China's statutory paid days a month, and those days at eight hours.
const UNITS_PER_MONTH = { month: 1, day: 21.75, hour: 174 };

/** Unrounded, so that comparisons are exact; round only for display. */
export const monthlyPay = (amount, payUnit) => amount * UNITS_PER_MONTH[payUnit];

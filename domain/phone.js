import parsePhoneNumber from 'libphonenumber-js/min';

// The library's small metadata lets through a mainland mobile with a digit dropped or doubled.
const MISTYPED_MOBILE = /^\+861[1-9](?!\d{9}$)/;

/** The number in E.164 form however it was typed or pasted, or undefined if it is not one. */
export function normalisePhone(typed) {
  const visible = typed.normalize('NFKC').replace(/[\p{Cf}\s()]/gu, '');
  const phone = parsePhoneNumber(visible, { defaultCountry: 'CN', extract: false });
  if (!phone?.isValid() || phone.ext || MISTYPED_MOBILE.test(phone.number)) return undefined;
  return phone.number;
}

export const formatPhone = (number) => {
  const phone = parsePhoneNumber(number);
  return phone.country === 'CN' ? phone.formatNational() : phone.formatInternational();
};

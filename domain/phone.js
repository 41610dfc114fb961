import parsePhoneNumber from 'libphonenumber-js/min';

/** The number in E.164 form however it was typed or pasted, or undefined if it is not one. */
export function normalisePhone(typed) {
  const visible = typed.normalize('NFKC').replace(/[\p{Cf}\s]/gu, '');
  const phone = parsePhoneNumber(visible, { defaultCountry: 'CN', extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

export const formatPhone = (number) => {
  const phone = parsePhoneNumber(number);
  return phone.country === 'CN' ? phone.formatNational() : phone.formatInternational();
};

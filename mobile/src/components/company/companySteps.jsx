import { useWatch } from 'react-hook-form';
import { hasValidCheckDigit, normaliseCreditCode } from '@domain/creditCode.js';
import { LIMITS } from '@domain/limits.js';
import { TextField } from '@/components/form';
import { PinField } from '@/components/map';
import { useT } from '@/locales';
import { LicenceField } from './LicenceField';

function IdentityFields({ form }) {
  const t = useT();
  const code = normaliseCreditCode(useWatch({ control: form.control, name: 'creditCode' }));
  const mistyped = code.length === LIMITS.creditCode && !hasValidCheckDigit(code);
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('hiring.company.name')}
        hint={t('hiring.company.nameHint')}
        max={LIMITS.companyName}
      />
      <TextField
        form={form}
        name="creditCode"
        label={t('hiring.company.creditCode')}
        hint={t('hiring.company.creditCodeHint', { typed: code.length, total: LIMITS.creditCode })}
        warning={mistyped && t('hiring.company.checkDigit')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="contactRole"
        label={t('hiring.company.contactRole')}
        placeholder={t('hiring.company.contactRoleExample')}
        hint={t('hiring.company.contactRoleHint')}
        max={LIMITS.contactRole}
      />
    </>
  );
}

function AddressFields({ form }) {
  const t = useT();
  return (
    <>
      <TextField
        form={form}
        name="address"
        label={t('hiring.company.address')}
        placeholder={t('hiring.addressExample')}
        max={LIMITS.address}
      />
      <PinField form={form} label={t('kit.job.pin')} hint={t('hiring.company.pinHint')} />
    </>
  );
}

export const COMPANY_STEPS = [
  { name: 'identity', fields: ['name', 'creditCode', 'contactRole'], Fields: IdentityFields },
  { name: 'licence', fields: ['licenceImageUrl'], Fields: LicenceField },
  { name: 'address', fields: ['address', 'lat', 'lng'], Fields: AddressFields },
];

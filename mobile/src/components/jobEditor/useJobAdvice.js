import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { flagJob } from '@domain/flags/index.js';
import { jobInput } from '@domain/schemas/jobs.js';
import { useT } from '@/locales';

const FIELD_OF_KIND = { pay_range: 'payMax', pin_far: 'lat' };
const readPay = (typed) => jobInput.shape.payMin.safeParse(typed).data;

/** The job as typed so far, and `warningFor(field)`: what a reviewer would be pointed to there. */
export function useJobAdvice(form) {
  const t = useT();
  const values = useDeferredValue(useWatch({ control: form.control }));
  const { job, flags } = useMemo(() => {
    const read = { ...values, payMin: readPay(values.payMin), payMax: readPay(values.payMax) };
    return { job: read, flags: flagJob(read).filter(({ kind }) => kind !== 'fee_denied') };
  }, [values]);

  function warningFor(name) {
    const flag = flags.find(({ kind, field = FIELD_OF_KIND[kind] }) => field === name);
    return flag && t(`hiring.flags.${flag.kind}`, { words: flag.text });
  }
  return { job, warningFor };
}

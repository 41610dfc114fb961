import { useState } from 'react';
import { isServed } from '@domain/servedArea.js';
import { useConfirm } from '@/components/ui';
import { useT } from '@/locales';
import { findPosition } from '@/services/location';

export function useLocate() {
  const t = useT();
  const confirm = useConfirm();
  const [locating, setLocating] = useState(false);

  const explain = () =>
    confirm({
      title: t('places.location.title'),
      text: t('places.location.reason'),
      confirmLabel: t('places.location.allow'),
      cancelLabel: t('places.location.notNow'),
      danger: false,
    });

  async function locate() {
    setLocating(true);
    const { point, problem } = await findPosition(explain);
    setLocating(false);
    if (problem) return { problem, message: t(`places.location.${problem}`) };
    if (!isServed(point)) return { problem: 'unavailable', message: t('places.location.abroad') };
    return { point };
  }

  return { locate, locating };
}

import { ageOf } from '@domain/resume.js';
import { useVocabulary } from '@/components/jobs';
import { useCity } from '@/components/places';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';

export const dotted = (parts) => parts.filter(Boolean).join(' · ');

/** The lines that describe a résumé, or the part of one that a talent card has. */
export function useResumeText(resume) {
  const t = useT();
  const format = useFormat();
  const { categoryName } = useVocabulary();
  const knownCity = useCity(resume.city);
  const city = knownCity ? format.placeName(knownCity) : resume.city;
  return {
    city,
    person: dotted([
      resume.gender && t(`resume.genders.${resume.gender}`),
      resume.birthYear && t('resume.age', { age: ageOf(resume.birthYear, new Date()) }),
      city,
    ]),
    categories: resume.categories.map(categoryName).join(t('kit.listSeparator')),
    pay: resume.payMin
      ? t('resume.payFrom', { pay: format.pay({ payMin: resume.payMin }) })
      : t('resume.payOpen'),
  };
}

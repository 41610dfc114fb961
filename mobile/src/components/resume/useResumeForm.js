import { useEffect, useMemo } from 'react';
import { changedFields, pickFields } from '@domain/records.js';
import { resumeForm } from '@domain/schemas/resume.js';
import { useSchemaForm } from '@/components/form';
import { useUpdateResumeMutation } from '@/store/resumeApi';
import { wishValues } from './WishFields';

const toValues = (resume) => ({
  ...wishValues(resume),
  ...pickFields(resume, ['gender', 'experience', 'summary', 'visibleToEmployers']),
  name: resume.name ?? '',
  birthYear: String(resume.birthYear ?? ''),
});

/** `saveThen(next)` gives a button's handler. */
export function useResumeForm(resume, { mustBeComplete }) {
  const schema = useMemo(() => resumeForm(() => new Date(), { mustBeComplete }), [mustBeComplete]);
  const form = useSchemaForm(schema, { defaultValues: toValues(resume), mode: 'onTouched' });
  const [updateResume] = useUpdateResumeMutation();
  const { handleSubmit } = form;
  const { defaultValues } = form.formState;

  // A submission that saves nothing marks the missing fields, and clears each mark once it is filled.
  useEffect(() => {
    if (mustBeComplete) handleSubmit(() => {})();
  }, [mustBeComplete, handleSubmit]);

  /** Only what was edited here, so that an edit on another device is not undone. */
  function editsIn({ lat, lng, ...values }) {
    const edited = changedFields(defaultValues, form.getValues(), Object.keys(values));
    const moved = lat !== defaultValues.lat || lng !== defaultValues.lng;
    return { ...pickFields(values, edited), ...(moved && { homeLat: lat, homeLng: lng }) };
  }

  const saveThen = (next) =>
    form.submit(async (values) => {
      form.reset(toValues(await updateResume(editsIn(values)).unwrap()));
      next();
    });

  return { form, saveThen };
}

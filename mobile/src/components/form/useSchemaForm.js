import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { describeIssue } from '@domain/schemas/problems.js';
import { toast, useErrorText } from '@/components/ui';
import { useLanguage } from '@/locales';

/** react-hook-form over a zod schema, with `submit(save)` for the whole round trip. */
export function useSchemaForm(schema, options) {
  const language = useLanguage();
  const errorText = useErrorText();
  const saving = useRef(false);
  const form = useForm({
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, language) }),
    ...options,
  });

  function showServerError(error) {
    Object.entries(error.fields ?? {}).forEach(([name, message], index) =>
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    // Also with fields: the one at fault may be on another step, or not in this form at all.
    toast.error(errorText(error));
  }

  const submit = (save, onInvalid) => async () => {
    if (saving.current) return;
    saving.current = true;
    try {
      await form.handleSubmit(save, onInvalid)();
    } catch (error) {
      if (!error?.reason) throw error;
      showServerError(error);
    } finally {
      saving.current = false;
    }
  };

  return { ...form, submit, showServerError };
}

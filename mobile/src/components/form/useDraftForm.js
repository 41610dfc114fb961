import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { changedFields, pickFields } from '@domain/records.js';
import { draftChanged, selectDraft } from '@/store/drafts';
import { useSchemaForm } from './useSchemaForm';

/**
 * A schema form whose edits to `savedValues` stay on the device under `key`. `draft.changed` names
 * the edited fields, and `draft.restored` says that the form opened with earlier edits.
 */
export function useDraftForm(key, schema, savedValues) {
  const dispatch = useDispatch();
  const edits = useSelector((state) => selectDraft(state, key));
  const [start] = useState(savedValues);
  const [restored, setRestored] = useState(Boolean(edits));
  const form = useSchemaForm(schema, { defaultValues: { ...start, ...edits } });
  const { watch, getFieldState, trigger } = form;

  useEffect(() => {
    const fields = Object.keys(start);
    const watching = watch((values, { name }) => {
      const changed = changedFields(start, values, fields);
      dispatch(draftChanged({ key, edits: pickFields(values, changed) }));

      // An error goes as soon as it is put right, also by a change to another field.
      const faulty = fields.filter((field) => {
        const { error } = getFieldState(field);
        return error && (field === name || error.type !== 'server');
      });
      if (name && faulty.length > 0) trigger(faulty);
    });
    return watching.unsubscribe;
  }, [key, start, watch, getFieldState, trigger, dispatch]);

  const draft = {
    restored,
    changed: Object.keys(edits ?? {}),
    forget: () => dispatch(draftChanged({ key, edits: {} })),
    startOver() {
      form.reset(start);
      draft.forget();
      setRestored(false);
    },
  };
  return { form, draft };
}

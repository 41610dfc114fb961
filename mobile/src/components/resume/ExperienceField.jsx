import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { LIMITS } from '@domain/limits.js';
import { RESUME_LIMITS } from '@domain/resume.js';
import { experienceEntry } from '@domain/schemas/resume.js';
import { NumberField, TextField, useSchemaForm } from '@/components/form';
import { Button, IconButton, Sheet, useConfirm } from '@/components/ui';
import { useT } from '@/locales';
import { ExperienceEntry } from './ExperienceEntry';

function EntrySheet({ entry, onSave, onClose }) {
  const t = useT();
  const form = useSchemaForm(experienceEntry, {
    defaultValues: { title: '', company: '', ...entry, years: String(entry?.years ?? '') },
  });
  return (
    <Sheet
      open
      title={t(entry ? 'resume.experience.editTitle' : 'resume.experience.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={form.submit(onSave)} />}
    >
      <TextField
        form={form}
        name="title"
        label={t('resume.experience.job')}
        placeholder={t('resume.experience.jobExample')}
        max={LIMITS.title}
      />
      <TextField
        form={form}
        name="company"
        label={t('resume.experience.company')}
        max={LIMITS.companyName}
        optional
      />
      <NumberField
        form={form}
        name="years"
        label={t('resume.experience.years')}
        hint={t('resume.experience.yearsHint')}
        decimal
      />
    </Sheet>
  );
}

export function ExperienceField({ form }) {
  const t = useT();
  const confirm = useConfirm();
  const { field } = useController({ control: form.control, name: 'experience' });
  const entries = field.value;
  // One past the last entry stands for a new one.
  const [editedIndex, setEditedIndex] = useState(null);

  function saveEntry(entry) {
    field.onChange([...entries.slice(0, editedIndex), entry, ...entries.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }
  async function removeEntry(entry) {
    const agreed = await confirm({
      title: t('resume.experience.removeQuestion'),
      text: entry.title,
      confirmLabel: t('resume.experience.remove'),
    });
    if (agreed) field.onChange(entries.filter((other) => other !== entry));
  }

  return (
    <View className="gap-2">
      {entries.length === 0 && (
        <Text className="text-sm text-muted">{t('resume.experience.none')}</Text>
      )}
      {entries.map((entry, index) => (
        <View key={index} className="flex-row items-center rounded-2xl bg-ground py-2 pl-4 pr-1">
          <ExperienceEntry entry={entry} className="flex-1" />
          <IconButton
            icon={Pencil}
            size={18}
            label={t('resume.experience.edit', { name: entry.title })}
            onPress={() => setEditedIndex(index)}
          />
          <IconButton
            icon={Trash}
            size={18}
            label={t('kit.remove', { name: entry.title })}
            onPress={() => removeEntry(entry)}
          />
        </View>
      ))}
      {entries.length < RESUME_LIMITS.experiences && (
        <Button
          small
          variant="outline"
          icon={Plus}
          className="self-start"
          label={t('resume.experience.add')}
          onPress={() => setEditedIndex(entries.length)}
        />
      )}
      {editedIndex !== null && (
        <EntrySheet
          entry={entries[editedIndex]}
          onSave={saveEntry}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { ChoiceBox } from './FieldFrame';

/** On iOS the picker is a tall wheel, so it waits in a sheet. */
export function Select({ label, options, value, onChange, invalid, disabled }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ChoiceBox
        text={value === '' ? undefined : shown}
        placeholder={shown}
        onPress={() => setOpen(true)}
        {...{ label, invalid, disabled }}
      />
      <Sheet
        open={open}
        onClose={close}
        title={label}
        scroll={false}
        footer={<Button label={t('kit.done')} onPress={close} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(_text, index) => onChange(options[index].value)}
          itemStyle={{ color: colors.ink }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}

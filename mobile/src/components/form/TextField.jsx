import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Text, TextInput, View } from 'react-native';
import { countCharacters } from '@domain/limits.js';
import { colors } from '@/styles/colors';
import { boxClass, FieldFrame } from './FieldFrame';

/** `max` only counts. Cutting the text off would lose the end of a paste without a word. */
export function TextField({
  form,
  name,
  label,
  optional,
  hint,
  warning,
  max,
  prefix,
  suffix,
  multiline,
  className,
  ...rest
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  const text = String(field.value ?? '');
  const length = countCharacters(text);
  const counted = max && (multiline || length > max * 0.8);
  return (
    <FieldFrame
      ref={field.ref}
      onReveal={() => input.current?.focus()}
      error={fieldState.error?.message}
      counter={counted ? `${length}/${max}` : undefined}
      {...{ label, optional, hint, warning, className }}
    >
      <View className={`flex-row items-center gap-2 px-4 ${boxClass(fieldState.invalid, focused)}`}>
        {Boolean(prefix) && <Text className="text-base text-muted">{prefix}</Text>}
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={text}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={colors.muted}
          className={`min-w-0 flex-1 px-0 py-3 text-[16px] text-ink web:outline-none ${multiline ? 'max-h-60 min-h-32 leading-6' : 'min-h-[50px]'}`}
          {...rest}
        />
        {Boolean(suffix) && <Text className="text-base text-muted">{suffix}</Text>}
      </View>
    </FieldFrame>
  );
}

/** Holds the text as typed; the schema's `typedNumber` reads it. */
export function NumberField({ decimal, ...props }) {
  return <TextField inputMode={decimal ? 'decimal' : 'numeric'} {...props} />;
}

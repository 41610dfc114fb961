import { TextInput } from 'react-native';

/** A phone's keyboard shows Send, and keeps the key to itself while it composes Chinese. */
export function ComposerInput({ onSend, ...rest }) {
  return (
    <TextInput returnKeyType="send" submitBehavior="submit" onSubmitEditing={onSend} {...rest} />
  );
}

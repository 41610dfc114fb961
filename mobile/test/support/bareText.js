import { screen } from '@testing-library/react-native';

/** Strings and numbers outside any Text, which a browser shows and a phone refuses. */
export function bareText(node = screen.toJSON()) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap((child) => bareText(child));
  return !node || node.type === 'Text' ? [] : bareText(node.children);
}

import { Text } from './Text';

/** The muted line under a title or a value. Nothing when there is no text. */
export function Note({ text }: { text?: string }) {
  if (text === undefined) return null;
  return (
    <Text variant="secondary" color="muted">
      {text}
    </Text>
  );
}

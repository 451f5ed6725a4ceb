// Says what went wrong, beside where it did. Screen readers announce it.
import type { ReactNode } from 'react';
import { Text } from './Text';

export function ErrorLine({ children }: { children: string | null | undefined }): ReactNode {
  if (!children) return null;
  return (
    <Text variant="label" tone="danger" role="alert" aria-live="polite">
      {children}
    </Text>
  );
}

import type { ReactNode } from 'react';
import { Text } from './Text';
import { usePhoneAnnouncement } from './usePhoneAnnouncement';

interface FieldMessageProps {
  id?: string;
  error?: string;
  hint?: string;
}

/** The line under a field: its error or, without one, its hint. */
export function FieldMessage({ id, error, hint }: FieldMessageProps): ReactNode {
  usePhoneAnnouncement(error);
  if (error) {
    return (
      <Text id={id} role="alert" variant="detail" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="detail">
      {hint}
    </Text>
  ) : null;
}

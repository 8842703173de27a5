import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

const ZERO_WIDTH_SPACE = '\u200b';

/** Content for a `Text`. An address that is wider than the line wraps before its "@". */
export function EmailAddress({ email }: { email: string }): ReactNode {
  const [localPart, domain] = email.split('@');
  return (
    <>
      {localPart}
      <NativeText style={styles.breakOpportunity}>{ZERO_WIDTH_SPACE}</NativeText>@{domain}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the invisible character out of a copied address.
  breakOpportunity: { userSelect: 'none' },
});

import type { Patient } from '@loupe/domain/patients/schemas';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { radii } from '@/constants/theme';

/** It is pinned in view, so a long list scrolls by itself and leaves room for the form. */
export function AllergyNotice({ patient: { allergies } }: { patient: Patient }) {
  return (
    <ScrollView persistentScrollbar tabIndex={0} style={styles.container}>
      {allergies ? (
        <Notice tone="bad" title={`Allergy stated by patient: ${allergies}`} />
      ) : (
        <Notice title="Allergies not stated" />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The height ends in the middle of a line, which shows that there is more.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: 104, borderRadius: radii.field },
});

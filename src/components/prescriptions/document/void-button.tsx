import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { useState } from 'react';

import { ReasonSheet } from '@/components/ui/reason-sheet';
import { Row } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useOfflineRefusal } from '@/data/network';
import { useVoidPrescription } from '@/data/prescriptions/mutations';

const COMMON_REASONS = ['Wrong patient', 'Issued by mistake', 'Treatment stopped'];

export function VoidButton({ prescription }: { prescription: Prescription }) {
  const mutation = useVoidPrescription(prescription.id);
  const offlineRefusal = useOfflineRefusal('void it');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row justify="center">
      <TextButton label="Void this prescription" icon="ban" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          title="Void this prescription?"
          subtitle="This can't be undone. A pharmacist who scans it sees that it is void."
          commonReasons={COMMON_REASONS}
          hint={`${prescription.patient.firstName} is told, and sees this.`}
          submitLabel="Void and tell the patient"
          refusal={offlineRefusal}
          mutation={mutation}
          onSubmit={(reason) => mutation.mutate({ reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

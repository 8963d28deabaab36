import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { isDraftConflict } from '@loupe/domain/prescriptions/rules';
import type { Template } from '@loupe/domain/prescriptions/schemas';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Row } from '@/components/ui/stack';

import { TemplatesSheet } from '../templates/templates-sheet';
import { useShareRefusal } from '../use-share-refusal';
import { ConflictSheet } from './conflict-sheet';

type EditorFooterProps = { booking: BookingDetail; onApplyTemplate: (template: Template) => void };

export function EditorFooter({ booking, onApplyTemplate }: EditorFooterProps) {
  const refusal = useShareRefusal(booking);
  const [openSheet, setOpenSheet] = useState<'templates' | 'conflict' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function applyTemplate(template: Template) {
    onApplyTemplate(template);
    closeSheet();
  }

  return (
    <>
      {isDraftConflict(refusal) ? (
        <>
          <Notice
            tone="bad"
            title="This prescription was changed on another device."
            body="Your version is safe on this phone."
          />
          <Button label="Compare versions" onPress={() => setOpenSheet('conflict')} />
        </>
      ) : (
        <>
          <RefusalNote refusal={refusal} />
          <Row wrap>
            <Button
              label="Templates"
              icon="bookmark-outline"
              variant="secondary"
              onPress={() => setOpenSheet('templates')}
            />
            <Button
              fill
              label="Preview"
              disabled={refusal !== null}
              onPress={() => router.navigate(`/bookings/${booking.id}/prescription-preview`)}
            />
          </Row>
        </>
      )}
      {openSheet === 'templates' && (
        <TemplatesSheet bookingId={booking.id} onApply={applyTemplate} onClose={closeSheet} />
      )}
      {openSheet === 'conflict' && <ConflictSheet booking={booking} onClose={closeSheet} />}
    </>
  );
}

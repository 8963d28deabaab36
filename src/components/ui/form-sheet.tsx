import { createContext, use, useEffect, useState } from 'react';

import { Dialog } from './dialog';
import { Sheet } from './sheet';
import type { SheetContentProps } from './sheet-content';

const UnsavedTextContext = createContext<(hasUnsavedText: boolean) => void>(() => undefined);

/** A sheet that asks before it closes while its form reports unsaved text. */
export function FormSheet({ onClose, children, ...sheetProps }: SheetContentProps) {
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        hasForm
        onClose={hasUnsavedText ? () => setIsConfirming(true) : onClose}
      >
        <UnsavedTextContext value={setHasUnsavedText}>{children}</UnsavedTextContext>
      </Sheet>
      {isConfirming && (
        <Dialog
          title="Discard what you typed?"
          message="It has not been saved."
          confirmButton={{ label: 'Discard', variant: 'danger', onPress: onClose }}
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Call it in the form inside a `FormSheet`. */
export function useReportUnsavedText(hasUnsavedText: boolean): void {
  const setHasUnsavedText = use(UnsavedTextContext);
  useEffect(() => {
    setHasUnsavedText(hasUnsavedText);
    return () => setHasUnsavedText(false);
  }, [setHasUnsavedText, hasUnsavedText]);
}

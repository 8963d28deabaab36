import { createContext, type Dispatch, type SetStateAction, use, useEffect, useState } from 'react';

import { Dialog } from './dialog';
import { Sheet } from './sheet';
import type { SheetContentProps } from './sheet-content';

const UnsavedCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** A sheet that asks before it closes while any form in it reports unsaved text. */
export function FormSheet({ onClose, children, ...sheetProps }: SheetContentProps) {
  const [unsavedCount, setUnsavedCount] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        hasForm
        onClose={unsavedCount > 0 ? () => setIsConfirming(true) : onClose}
      >
        <UnsavedCountContext value={setUnsavedCount}>{children}</UnsavedCountContext>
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

/** Call it in each form inside a `FormSheet`. */
export function useReportUnsavedText(hasUnsavedText: boolean): void {
  const setUnsavedCount = use(UnsavedCountContext);
  useEffect(() => {
    if (!hasUnsavedText) return;
    setUnsavedCount((count) => count + 1);
    return () => setUnsavedCount((count) => count - 1);
  }, [setUnsavedCount, hasUnsavedText]);
}

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useOfflineRefusal } from '@/data/network';
import { useProfile } from '@/data/profile';
import type { PickFile } from '@/data/upload-mutations';
import { pickDocument } from '@/lib/document-picker';
import { pickImage } from '@/lib/image-picker';

import { REVIEW_WARNING } from './review-warning';

type DocumentSourceSheetProps = {
  title: string;
  subtitle: string;
  onSelect: (pickFile: PickFile) => void;
  onClose: () => void;
};

export function DocumentSourceSheet({ onSelect, ...sheetProps }: DocumentSourceSheetProps) {
  const { status } = useProfile();
  const offlineRefusal = useOfflineRefusal('upload');
  return (
    <Sheet {...sheetProps}>
      {status === 'approved' && (
        <Notice
          tone="caution"
          icon="warning"
          title="This starts a new review"
          body={REVIEW_WARNING}
        />
      )}
      <Button
        label="Choose a file"
        icon="document-outline"
        refusal={offlineRefusal}
        onPress={() => onSelect(pickDocument)}
      />
      <Button
        label="Choose a photo"
        icon="image-outline"
        variant="secondary"
        disabled={offlineRefusal !== null}
        onPress={() => onSelect(pickImage)}
      />
    </Sheet>
  );
}

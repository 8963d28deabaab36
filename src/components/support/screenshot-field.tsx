import { PhotoGrid } from '@/components/photos/photo-grid';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { TextButton } from '@/components/ui/text-button';
import { UploadStatus } from '@/components/uploads/upload-status';
import { useOfflineRefusal } from '@/data/network';
import { useImageUpload } from '@/data/upload-mutations';
import { pickImage } from '@/lib/image-picker';

type ScreenshotFieldProps = { url?: string | null; onChange: (url: string | null) => void };

export function ScreenshotField({ url, onChange }: ScreenshotFieldProps) {
  const upload = useImageUpload(onChange);
  const offlineRefusal = useOfflineRefusal('add a screenshot');
  if (url) {
    return (
      <Field label="Screenshot">
        <PhotoGrid urls={[url]} />
        <TextButton label="Remove screenshot" icon="trash-outline" onPress={() => onChange(null)} />
      </Field>
    );
  }
  return (
    <Field label="Screenshot (optional)" hint="Crop out patient names and photos first.">
      <Button
        label="Add a screenshot"
        variant="tinted"
        size="compact"
        icon="image-outline"
        refusal={offlineRefusal}
        isLoading={upload.isPending}
        onPress={() => upload.startUpload(pickImage)}
      />
      <UploadStatus upload={upload} />
    </Field>
  );
}

import { LeaveGuard } from '@/components/ui/leave-guard';
import { useUploadRefusal } from '@/data/upload-mutations';

/** Asks before its screen is left during an upload, because leaving aborts the upload. */
export function UploadGuard({ screenPath }: { screenPath: string }) {
  if (!useUploadRefusal()) return null;
  return (
    <LeaveGuard
      screenPath={screenPath}
      title="Stop the upload?"
      message="Your file is still uploading. If you leave now, you will need to add it again."
      confirmLabel="Stop and leave"
    />
  );
}

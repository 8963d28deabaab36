import { renderPrintHtml } from '@loupe/domain/prescriptions/document/print-html';
import { prescriptionRoutes } from '@loupe/domain/prescriptions/routes';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';

import { shareHtmlAsPdf } from '@/lib/printing';

import { useAccount } from '../account-context';
import { useOfflineRefusal } from '../network';

/** Renders the PDF on the phone. Only a signature image that is not cached needs a connection. */
export function useSharePdf(prescription: Prescription) {
  const { api } = useAccount();
  const { id, serialNumber, prescriber } = prescription;
  const fetchSignature = () => api.callRoute(prescriptionRoutes.getSignature, { params: { id } });
  // A file never changes, so one cached copy serves every prescription that carries it.
  const { data: cachedSignature } = useQuery({
    queryKey: ['signature', prescriber.signatureUrl],
    queryFn: fetchSignature,
    enabled: prescriber.signatureUrl !== null,
    staleTime: 'static',
  });
  const isSignatureMissing = prescriber.signatureUrl !== null && !cachedSignature;
  const offlineRefusal = useOfflineRefusal('add your signature to the PDF');

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const signature = isSignatureMissing ? await fetchSignature() : cachedSignature;
      const html = renderPrintHtml(prescription, signature?.dataUri ?? null);
      await shareHtmlAsPdf(html, `prescription-${serialNumber}.pdf`);
    },
  });
  return { sharePdf: mutate, isPending, refusal: isSignatureMissing ? offlineRefusal : null };
}

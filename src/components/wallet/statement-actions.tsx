import { checkPrintStatement } from '@loupe/domain/wallet/rules';
import type { Period, PeriodSummary } from '@loupe/domain/wallet/schemas';

import { Button } from '@/components/ui/button';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Row } from '@/components/ui/stack';
import { useOfflineRefusal } from '@/data/network';
import { useShareStatement } from '@/data/statements';

type StatementActionsProps = { period: Period; summary: PeriodSummary | undefined };

export function StatementActions({ period, summary }: StatementActionsProps) {
  const shareCsv = useShareStatement(period, 'csv');
  const sharePdf = useShareStatement(period, 'pdf');
  const offlineRefusal = useOfflineRefusal('get a statement');
  const pdfRefusal = offlineRefusal ?? (summary ? checkPrintStatement(summary) : null);
  return (
    <>
      <RefusalNote refusal={pdfRefusal} />
      <Row wrap>
        <Button
          label="Get CSV"
          variant="secondary"
          fill
          disabled={offlineRefusal !== null}
          isLoading={shareCsv.isPending}
          onPress={shareCsv.mutate}
        />
        <Button
          label="Get PDF"
          fill
          disabled={pdfRefusal !== null}
          isLoading={sharePdf.isPending}
          onPress={sharePdf.mutate}
        />
      </Row>
    </>
  );
}

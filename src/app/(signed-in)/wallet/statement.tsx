import { monthSchema } from '@loupe/domain/api/fields';
import { useLocalSearchParams } from 'expo-router';

import { StatementScreen } from '@/components/wallet/statement-screen';

export default function StatementRoute() {
  const { month } = useLocalSearchParams();
  return <StatementScreen initialMonth={monthSchema.safeParse(month).data} />;
}

import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useSession } from '@/data/session';
import { openLegalPage } from '@/lib/legal-pages';

export function LegalLinks() {
  const { apiUrl } = useSession().services;
  const icon = <Icon name="open-outline" size={18} color="secondaryText" />;
  return (
    <ListCard>
      <ListRow
        title="Terms of use"
        trailing={icon}
        onPress={() => openLegalPage(apiUrl, 'terms')}
      />
      <ListRow
        title="Privacy policy"
        trailing={icon}
        onPress={() => openLegalPage(apiUrl, 'privacy')}
      />
    </ListCard>
  );
}

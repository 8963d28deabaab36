import { useState } from 'react';

import { BrandScreen } from '@/components/shell/brand-screen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useOfflineRefusal } from '@/data/network';
import { useAcceptTerms } from '@/data/profile';
import { useSession } from '@/data/session';
import { openLegalPage } from '@/lib/legal-pages';

const CONSENT_MISSING = { code: 'consent_missing', message: 'Tick the box to continue.' };

export function ConsentScreen() {
  const { services, signOut } = useSession();
  const [hasConsented, setHasConsented] = useState(false);
  const acceptTerms = useAcceptTerms();
  const offlineRefusal = useOfflineRefusal('continue');

  return (
    <BrandScreen
      title="Terms and privacy"
      message="The main points are below. Please read both documents before you agree."
      hasBottomBar
      footer={
        <>
          <Checkbox
            label="I agree to the terms of use and the privacy policy"
            isChecked={hasConsented}
            onChange={setHasConsented}
          />
          <Button
            label="Continue"
            refusal={offlineRefusal ?? (hasConsented ? null : CONSENT_MISSING)}
            isLoading={acceptTerms.isPending}
            onPress={acceptTerms.mutate}
          />
        </>
      }
    >
      <Row wrap gap="lg">
        <TextButton
          role="link"
          icon="open-outline"
          label="Terms of use"
          onPress={() => openLegalPage(services.apiUrl, 'terms')}
        />
        <TextButton
          role="link"
          icon="open-outline"
          label="Privacy policy"
          onPress={() => openLegalPage(services.apiUrl, 'privacy')}
        />
      </Row>
      <ListCard>
        <ListRow
          leading={<Avatar icon="medkit-outline" />}
          title="The care is yours"
          subtitle="Loupe gives no medical advice. You alone are responsible for your advice and prescriptions."
        />
        <ListRow
          leading={<Avatar icon="ribbon-outline" />}
          title="We check your credentials"
          subtitle="Patients can book you once a reviewer approves your profile."
        />
        <ListRow
          leading={<Avatar icon="lock-closed-outline" />}
          title="Patient data stays private"
          subtitle="It is encrypted in transit and on this phone, and wiped from it when you sign out."
        />
      </ListCard>
      <TextButton label="Sign out" onPress={() => void signOut()} />
    </BrandScreen>
  );
}

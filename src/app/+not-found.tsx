import { router } from 'expo-router';

import { BrandScreen } from '@/components/shell/brand-screen';
import { Button } from '@/components/ui/button';

export default function NotFoundRoute() {
  return (
    <BrandScreen
      title="We can't find that page"
      message="The link may be old or mistyped."
      footer={<Button label="Go to Home" onPress={() => router.dismissTo('/')} />}
    />
  );
}

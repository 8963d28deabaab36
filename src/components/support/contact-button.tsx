import { router } from 'expo-router';

import { Button } from '@/components/ui/button';

export function ContactButton() {
  return <Button label="Contact support" onPress={() => router.navigate('/help/contact')} />;
}

import { StackScreen } from '@/components/ui/stack-screen';

export default function ProfileRoute() {
  return <StackScreen title="Profile setup" />;
}

export { PendingScreen as default } from '@/components/wallet/pending-screen';

export { BankAccountsScreen as default } from '@/components/wallet/bank-accounts-screen';

export const TEST_LOGINS = [
  { status: 'approved', label: 'Approved', name: 'Dr Nandini Rao', phone: '+919876500001' },
  { status: 'pending', label: 'Pending', name: 'Dr Arjun Mehta', phone: '+919876500002' },
  { status: 'rejected', label: 'Rejected', name: 'Dr Farah Khan', phone: '+919876500003' },
  { status: 'suspended', label: 'Suspended', name: 'Dr Vikram Sethi', phone: '+919876500004' },
] as const;
export type TestLogin = (typeof TEST_LOGINS)[number];

export const PLATFORM_API_KEY = 'development-only-platform-api-key';
export const OFFICE_API_KEY = 'development-only-back-office-api-key';

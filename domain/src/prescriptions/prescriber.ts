import type { Practitioner } from '../profile/schemas';
import type { Prescriber } from './schemas';

type PrescriberProfile = Pick<
  Practitioner,
  'name' | 'qualifications' | 'clinicAddress' | 'signatureUrl'
>;

/** `registrationNo` is the last approved one, which a profile under review may no longer hold. */
export function toPrescriber(profile: PrescriberProfile, registrationNo: string): Prescriber {
  const { name, qualifications, clinicAddress, signatureUrl } = profile;
  const degrees = qualifications.map(({ degree }) => degree);
  return { name, degrees, registrationNo, clinicAddress, signatureUrl };
}

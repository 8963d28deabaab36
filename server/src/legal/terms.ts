import { formatCommissionRate } from '@loupe/domain/money/commission';
import { formatMoney } from '@loupe/domain/money/format';
import { EARNING_HOLD_HOURS, getMinimumWithdrawal } from '@loupe/domain/wallet/rules';

import type { ServerConfig } from '../context';
import type { LegalDocument } from './page';

export function buildTerms({ commissionBps, currency, publicUrl }: ServerConfig): LegalDocument {
  const minimumText = formatMoney(getMinimumWithdrawal(currency), currency);
  return {
    title: 'Terms of use',
    introduction: `These terms are between you, the practitioner, and the operator of the Loupe service at ${publicUrl} (“we”). By using Loupe you accept them and the privacy policy.`,
    sections: [
      {
        heading: 'Who may use Loupe',
        paragraphs: [
          'Loupe is for dermatologists, skin-care professionals and other providers whom we have approved. You must hold every licence and registration that the law requires for the care you give online, where you are and where your patient is.',
          'Your profile and documents must be true and current. Patients can book you only after a reviewer approves them. Changing your registration number or your credential documents sends your profile back to review.',
        ],
      },
      {
        heading: 'The care is yours',
        paragraphs: [
          'Loupe gives no medical advice. You alone are responsible for your diagnoses, advice and prescriptions, for getting the consent that you need, and for deciding whether a patient should be seen in person. Loupe is not an emergency service.',
          'The medicine list is a typing aid that has not been clinically reviewed. Loupe does not check doses, allergies or interactions.',
          'A prescription that you share is issued in your name and cannot be edited. You can replace it with a correction or void it, and the earlier version stays on record.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You sign in with a code sent to your mobile number. Keep your phone locked, tell nobody the code, and let nobody else use your account. If you lose your phone, tell support so that we can end every sign-in.',
        ],
      },
      {
        heading: 'Bookings',
        paragraphs: [
          'A request expires if you do not answer it within 2 hours or before the slot starts. By accepting one you agree to attend, or to cancel with a reason.',
          'A visit is complete when you mark it so, or once you and the patient have been in the call together for half the slot. Mark a visit complete only if you held it.',
          'If a request is declined or expires, a visit is cancelled, or the patient has not joined 15 minutes after the start, you earn nothing for it and we request a refund for the patient.',
        ],
      },
      {
        heading: 'Fees and withdrawals',
        paragraphs: [
          `You set your fee in ${currency}. We keep a commission of ${formatCommissionRate(commissionBps)} on each completed visit. The fee and the rate are fixed when the patient makes the request. The rest becomes available ${EARNING_HOLD_HOURS} hours after the visit is complete.`,
          `While your profile is approved you can withdraw from ${minimumText} up to your available balance, one withdrawal at a time. You are responsible for the bank details that you give. A failed withdrawal returns to your balance.`,
          'If we later refund a completed visit, what you earned from it is taken back. That can take your balance below zero, and later earnings then make it up. You are responsible for your own taxes.',
        ],
      },
      {
        heading: 'Confidentiality and conduct',
        paragraphs: [
          'Use what you learn about a patient only for their care, and protect any prescription that you save or print. Do not record a call without the consent that the law requires. Do not use Loupe to break the law, to harass anyone, or to reach records that are not yours.',
        ],
      },
      {
        heading: 'Suspension and leaving',
        paragraphs: [
          'We may suspend your account if your credentials are in doubt or you break these terms, and the app shows you why. While suspended you cannot take new bookings or withdraw, but you can hold the visits that you already accepted.',
          'You can leave at any time: remove your hours, finish or cancel your visits, withdraw your balance and tell support.',
        ],
      },
      {
        heading: 'The service',
        paragraphs: [
          'Calls, texts and reminders depend on networks and devices that we do not control, so we cannot promise that they always arrive or that Loupe is always available. As far as the law allows, we are not liable for clinical decisions or for income lost to an interruption. Nothing here removes a right that the law gives you.',
        ],
      },
      {
        heading: 'Changes and contact',
        paragraphs: [
          'This page always shows the current terms. To ask about them, open Account, then Help and support, and send a ticket.',
        ],
      },
    ],
  };
}

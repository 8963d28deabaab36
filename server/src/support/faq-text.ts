// These answers restate rules in `@loupe/domain`, so they ship with the code and change with it.
import { formatCommissionRate } from '@loupe/domain/money/commission';
import { formatMoney } from '@loupe/domain/money/format';
import type { Faq } from '@loupe/domain/support/schemas';
import { EARNING_HOLD_HOURS, getMinimumWithdrawal } from '@loupe/domain/wallet/rules';

import type { ServerConfig } from '../context';

type FaqEntry = Pick<Faq, 'question' | 'answer' | 'keywords'>;

const BOOKING_FAQS: FaqEntry[] = [
  {
    question: 'How long do I have to answer a request?',
    answer:
      'Two hours, or until the slot starts if that is sooner. After that the request expires and the patient is refunded in full. Declining refunds them too.',
    keywords: 'accept appointment missed',
  },
  {
    question: 'Can I cancel a visit that I accepted?',
    answer:
      'Yes, until it is complete. Cancel it from the booking and give a reason. The patient is refunded in full and you earn nothing for it. In an emergency you can cancel the rest of today in one step.',
    keywords: 'appointment cancellation cancelled reschedule',
  },
  {
    question: "What happens if the patient doesn't join?",
    answer:
      'The visit closes as a no-show 15 minutes after its start, and you earn nothing for it. If you held the visit another way, mark it complete before then.',
    keywords: 'absent late missed',
  },
  {
    question: 'How do I take time off?',
    answer:
      'In Availability, open Dates, tap one date or the first and last of several, and tap Block time. Visits that are already requested or booked stay in place, so decline or cancel those yourself.',
    keywords: 'holiday hours leave schedule slots vacation',
  },
];

const VISIT_FAQS: FaqEntry[] = [
  {
    question: 'When can I join the call?',
    answer:
      'From 10 minutes before the visit starts until 15 minutes after it ends. Loupe needs your permission to use the camera and the microphone. It does not record calls.',
    keywords: 'video consultation',
  },
  {
    question: 'What if the call drops?',
    answer:
      'Loupe tries to reconnect for 30 seconds and then offers Rejoin. On a weak connection, turn your camera off and ask the patient for photos in chat.',
    keywords: 'video disconnected frozen internet network',
  },
  {
    question: 'When is a visit complete?',
    answer:
      'Once you and the patient have been in the call together for half the slot, or when you tap Mark complete. That button works after you have met in the call or the slot has started. Completing a visit does not end the call.',
    keywords: 'consultation finish',
  },
  {
    question: 'How long does chat stay open?',
    answer:
      'From when you accept the request until 7 days after the visit is complete. Then, or after a cancellation or a no-show, you can read it but not write.',
    keywords: 'closed message patient reply send',
  },
];

const PRESCRIPTION_FAQS: FaqEntry[] = [
  {
    question: 'Can I change a prescription after sharing it?',
    answer:
      'Sharing locks it. Open it and issue a correction, which replaces it once you share the new one. To withdraw it altogether, void it with a reason. Every version stays readable and is plainly marked.',
    keywords: 'edit fix medicine mistake wrong',
  },
  {
    question: 'Does Loupe check doses or interactions?',
    answer:
      'No. Loupe gives no medical advice. It offers medicine names and your own earlier wording, and points out abbreviations that are easy to misread. You alone are responsible for what you prescribe.',
    keywords: 'allergy allergies drug',
  },
  {
    question: 'What can the patient and the pharmacist see?',
    answer:
      "The patient sees everything in a shared prescription, but never a draft or your private notes. Whoever scans its QR code sees the prescriber, the date, the patient's initials, the medicines with their dosing, and whether it is current, but no diagnosis or notes.",
    keywords: 'chemist pdf pharmacy privacy verify',
  },
];

function buildMoneyFaqs({ commissionBps, currency }: ServerConfig): FaqEntry[] {
  const minimumText = formatMoney(getMinimumWithdrawal(currency), currency);
  return [
    {
      question: 'When do I get paid, and what is the commission?',
      answer: `Your fee, less ${formatCommissionRate(commissionBps)} commission, is pending from the moment a visit is complete and available ${EARNING_HOLD_HOURS} hours later. The fee and the rate are fixed when the patient makes the request.`,
      keywords: 'balance earnings money wallet',
    },
    {
      question: 'How do I change my fee or the length of a visit?',
      answer:
        'Open Account, then Profile, and edit them under Consultations. The change applies to new requests at once and needs no review. Existing bookings keep their fee and their time.',
      keywords: 'charge duration minutes price slot',
    },
    {
      question: 'How do I change my bank account?',
      answer:
        'In Wallet, open your bank accounts, add the new one and remove the old one. An account cannot be removed while a withdrawal to it is open.',
      keywords: 'delete details edit ifsc update',
    },
    {
      question: 'How do I withdraw my money?',
      answer: `In Wallet, add a bank account and tap Withdraw. You can take from ${minimumText} up to your available balance, one withdrawal at a time, while your profile is approved. Our team sends the transfer, and you are notified when it is paid.`,
      keywords: 'earnings minimum payout',
    },
    {
      question: 'What if a withdrawal fails?',
      answer:
        'The whole amount returns to your available balance, and the withdrawal shows the reason. Check the account details or add another account, then withdraw again.',
      keywords: 'bank bounced money payout',
    },
    {
      question: 'Can I get a statement for my accountant?',
      answer:
        'Yes. Wallet makes one for a month, a financial year or any dates, as a PDF or a spreadsheet. It names visits by reference, never by patient.',
      keywords: 'csv download export invoice tax',
    },
  ];
}

const ACCOUNT_FAQS: FaqEntry[] = [
  {
    question: "Why can't patients book me yet?",
    answer:
      'A reviewer must first approve your profile. Complete it, add your licence as a PDF or an image of up to 10 MB, and submit it. If it is rejected, the profile shows what to change. Once it is live, add your hours in Availability.',
    keywords: 'approval document license pending slots upload verification verified',
  },
  {
    question: 'Which changes send my profile back to review?',
    answer:
      'Changing your registration number, or adding or removing a credential document. During a review or a suspension you cannot take new bookings, withdraw or open visits that ended over 7 days ago, but the visits that you already accepted go ahead.',
    keywords: 'edit licence license suspended',
  },
  {
    question: 'What reaches me when Loupe is closed?',
    answer:
      'A text message for a new request, at most one in 15 minutes, and a reminder on your phone 10 minutes before each accepted visit. You can turn either off in Settings. We also text you when a bank account is added. Everything else, chat and cancellations included, waits until you open Loupe.',
    keywords: 'alerts app notifications push sms',
  },
  {
    question: 'What works offline?',
    answer:
      'You can read what Loupe last loaded, except photos, and work on prescription drafts and private notes. Chat messages wait and are sent when you reconnect. Accepting, declining, sharing, withdrawing and calls need a connection.',
    keywords: 'internet network signal',
  },
  {
    question: 'What if I lose my phone?',
    answer:
      'Have your mobile carrier move your number to a new SIM, sign in on another phone and contact support. We can end every sign-in, the lost phone included. A sign-in also ends by itself after 30 days without use.',
    keywords: 'logout log out lost security stolen',
  },
];

export function buildFaqTopics(config: ServerConfig): Record<string, FaqEntry[]> {
  return {
    Bookings: BOOKING_FAQS,
    'Calls and chat': VISIT_FAQS,
    Prescriptions: PRESCRIPTION_FAQS,
    Payments: buildMoneyFaqs(config),
    'Your account': ACCOUNT_FAQS,
  };
}

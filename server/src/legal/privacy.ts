import type { ServerConfig } from '../context';
import type { LegalDocument } from './page';

export function buildPrivacyPolicy({ publicUrl }: ServerConfig): LegalDocument {
  return {
    title: 'Privacy policy',
    introduction: `This policy says what the operator of the Loupe service at ${publicUrl} (“we”) does with data about you and your patients. Loupe has no advertising and no usage tracking.`,
    sections: [
      {
        heading: 'What we keep, and why',
        paragraphs: [
          'To sign you in: your mobile number, your sign-ins, and the network address that asks for a code, which we use to limit abuse.',
          'To verify you and show you to patients: your profile, photo, time zone, credential documents and hours, and when you accepted the terms. Your clinic address and signature, if you add them, go on your prescriptions.',
          "To run your visits: each patient's name, age, sex, stated allergies, concern and photos, the history of the booking, who was in the call and for how long, chat messages and images, your private notes, and your prescriptions, drafts and templates.",
          'To pay you: your earnings, withdrawals and bank accounts.',
          'To inform and support you: your notifications and their settings, and your support tickets with their screenshots.',
          'To hold everyone to account: an audit trail of each request that reads or changes patient records, and of all that our reviewers do. An entry has the time, the account, the action and the ids of the records. It has no names or clinical text.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'Patients, through the patient app, see your approved profile and open slots, and their own bookings, chats and shared prescriptions. They do not see your mobile number, credential documents, drafts, private notes or wallet. Other practitioners see none of your records.',
          'Our reviewers and support team see your profile, mobile number and documents, your withdrawals with the full account number, your tickets, the audit trail, and any booking that they cancel or refund. The people who run our server have access to its database and backups.',
          "Anyone who has a prescription's QR code can see the prescriber, the date, the patient's initials, the medicines with their dosing, and whether it is current. That page shows no diagnosis or notes.",
          'Our SMS provider receives your number and the texts that we send you. Banks receive what a payout needs. We disclose other data only where the law requires it.',
        ],
      },
      {
        heading: 'Calls, camera and photos',
        paragraphs: [
          "Loupe does not record calls. Sound and video travel encrypted between you and the patient, directly or through our relay. On a direct connection, each device learns the other's network address.",
          'Loupe uses the camera and the microphone only for a call that you open, and reads only the photos and files that you choose. Location data is removed from every uploaded image.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'So that it works offline, Loupe keeps recent lists, drafts and unsent messages on your phone, encrypted with a key in its secure storage. In a browser the key lasts until you close the tab. Signing out wipes this data. If your sign-in ends in any other way, the lists are wiped, and what you have not sent stays encrypted until you sign in again. A PDF or spreadsheet that you export is yours to protect.',
          'Texts and lock-screen notifications never hold a patient name or clinical text.',
        ],
      },
      {
        heading: 'Crash reports',
        paragraphs: [
          'If we have turned crash reports on, the app sends them to Sentry. A report holds the kind of error, its position in our code, the time, the app version and the operating system. It holds no error text, nothing from your screen, and nothing that names you or a patient. Like any server, Sentry sees the network address that a report comes from.',
        ],
      },
      {
        heading: 'How it is protected',
        paragraphs: [
          'All traffic between the app and our server is encrypted. Sign-in codes and tokens are stored only as hashes. Bank account numbers are stored encrypted, and the app shows only their last four digits. Chat is not end-to-end encrypted, because our server keeps it as part of the visit.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'A sign-in code works for 5 minutes, and a sign-in ends after 30 days without use. A document, photo or signature is deleted when you remove or replace it, except that a shared prescription keeps its signature. An upload that you never save or send is deleted after 30 days. A deleted file can remain in a backup.',
          'Your profile and tickets, the audit trail, and clinical and financial records such as bookings, chats, shared prescriptions and wallet entries, are not deleted automatically. A removed bank account stays in your history by its last four digits. If you made a withdrawal to it, we keep its number, encrypted, to trace that transfer.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'In the app you can edit your profile, remove documents and bank accounts, export statements and change your notifications. To ask for a copy of your data, a correction or deletion, or to complain, open Account, then Help and support, and send a ticket. The law may require us to keep some records.',
        ],
      },
    ],
  };
}

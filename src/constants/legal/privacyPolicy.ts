import type { LegalDocument } from '@/types/legalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'Your family’s measurements are private to your account. Kinscale has no advertising, analytics or tracking, and never uses your location.',
  sections: [
    {
      heading: 'What your account holds',
      paragraphs: [
        'Your email address, so that you can sign in. Each profile’s name, sex, birth date, height, activity level and photo, so that Kinscale can tell people apart and work out their body composition.',
        'Each measurement’s weight, impedance, indices, note, time and time zone offset. Your goals, your scale’s name, model and Bluetooth address, and your notification and Linked Apps settings.',
        'All of this travels over an encrypted connection and is stored on Kinscale’s server, so that it reaches your other phones. It isn’t end-to-end encrypted: the people who run the server can access its database.',
      ],
    },
    {
      heading: 'What is on your phone',
      paragraphs: [
        'A copy of your family’s data, so that Kinscale works offline. Your phone’s own protection covers it; Kinscale adds no encryption. On iPhone, the copy can be part of your iCloud or computer backup. On Android, it is left out of backups.',
        'Signing out removes the copy, unless it has changes that haven’t synced or a reading that you haven’t given to anyone. Then the whole copy stays on the phone, hidden from other accounts, until you sign in again. The copy also stays if your sign-in ends in another way, such as by expiring.',
        'A reading that you haven’t given to anyone isn’t uploaded, and expires after 24 hours. The copy also holds your draft post and recent community posts.',
        'Pictures that you view or choose, and your last export, are kept in a cache that is cleared when you are signed out.',
      ],
    },
    {
      heading: 'What the community sees',
      paragraphs: [
        'Signed-in members see your posts and comments, with the name and photo of your own profile. An author can be told your name when you like their post. Nobody sees your email address, your family’s profiles or any measurement.',
        'Photos lose their location and other hidden details before they are uploaded. Your likes, reports and blocks are stored with your account; other members can’t see who reported a post.',
      ],
    },
    {
      heading: 'Who else is involved',
      paragraphs: [
        'An email provider delivers your sign-in codes, so it receives your address and the code.',
        'If you allow notifications, your phone’s push token is stored, and alerts pass through Expo and then Apple or Google. An alert can name the member who liked or commented, or say that a goal was reached. It never contains a weight.',
        'If you turn on Linked Apps, Kinscale writes your own weight and body fat to Apple Health or Health Connect. It doesn’t read other apps’ health data, and writes nothing about the rest of your family.',
        'Shop pictures can load from the maker’s servers, which then see your IP address. Websites that you open from Kinscale, and apps that you share an export with, have their own privacy policies.',
      ],
    },
    {
      heading: 'Permissions',
      paragraphs: [
        'Bluetooth is used to find your scale and receive its readings while Kinscale is open. Android 11 and older ask for location permission before any Bluetooth scan; Kinscale never reads your location.',
        'The camera and photo library are used only for pictures that you choose.',
      ],
    },
    {
      heading: 'Logs and security',
      paragraphs: [
        'The server logs the kind of each request, its result and its duration, but no email address, IP address or health data. To limit sign-in attempts, it keeps scrambled forms of email and IP addresses for about a day.',
        'A sign-in code lasts 10 minutes. A phone is signed out after 180 days without use.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can correct or delete profiles and measurements at any time, and take a copy under Me, Import and export. Of a deleted record, only its identifier is kept, so that your other phones delete it too.',
        'Your data is kept until you delete it. Deleting your account, under Me, Account, erases all of it from the server’s database and from the phone in your hand. A server backup can hold a copy until it is replaced.',
        'Your other phones are then signed out; uninstall Kinscale to remove their copies. Do the same on this phone if its connection failed during the deletion while it had unsynced data. Exports that you saved or shared, and entries in Apple Health or Health Connect, stay until you delete them there.',
      ],
    },
  ],
};

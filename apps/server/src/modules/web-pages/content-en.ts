import type {PageContent, SiteContent} from './page-content.ts';

const terms: PageContent = {
  title: 'Terms',
  introduction:
    'By signing in, you accept these terms. They apply between you and the operator named at the end of this page (“we”).',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'You sign in with an Apple or Google account and are responsible for what is posted from it. If you are under 18, you need the consent of a parent or guardian.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'Your notes, photos and comments belong to you. You allow us to store, resize and sync them, and to show other users the ones that you make public. That permission ends when you delete them.',
      ],
    },
    {
      heading: 'What you must not post',
      paragraphs: ['We have no tolerance for objectionable content or abusive users. Do not post:'],
      items: [
        'Harassment, threats, hate or discrimination, or sexual or violent content.',
        'Other people’s personal information, such as the name, face, phone number or house number of a landlord or resident.',
        'Claims about a home, agent or landlord that you know to be false.',
        'Advertising, spam, scams or paid reviews.',
        'Photos or text that you have no right to share, or anything else that is unlawful.',
      ],
    },
    {
      heading: 'Reports and enforcement',
      paragraphs: [
        'You can report any public note or comment, and block any user. Public text is checked against a list of blocked terms. We review reports, and may hide content or suspend an account that breaks these terms. To appeal, write to us.',
      ],
    },
    {
      heading: 'Check before you decide',
      paragraphs: [
        'Public notes are their authors’ opinions, which we do not verify. Values read from an ad can be wrong. Registered prices, nearby facilities and cost or mortgage estimates are for reference only, and are not a valuation or legal or financial advice.',
      ],
    },
    {
      heading: 'The service',
      paragraphs: [
        'The service is provided as it is, and may be interrupted or changed. As far as the law allows, we are not liable for decisions based on it. You can export your notes or delete your account in “Profile” at any time.',
        'We publish changes to these terms on this page. The law of Taiwan applies.',
      ],
    },
  ],
};

const privacy: PageContent = {
  title: 'Privacy policy',
  introduction:
    'No other user can see a note unless you make it public. We show no ads, do not track you and do not sell your data.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: ['We use this data only to run the app, sync your devices and handle reports.'],
      items: [
        'Your account: the identifier and email address from Apple or Google, your display name, avatar and default visibility. We use the address only to verify and confirm account deletion.',
        'For each device that is signed in, a hash of its session token and when it was last used.',
        'With Apple sign-in, an encrypted token that lets us revoke the sign-in when you delete your account.',
        'Your notes, public and private, with their photos, addresses, locations and private details. We remove all metadata from these photos and your avatar, including GPS positions.',
        'Your likes, comments, saves, memos, reports and blocked users.',
        'Ad images that you import, as uploaded, and the values that our own server reads from them. We delete both after 24 hours, apart from what you keep in a note.',
      ],
    },
    {
      heading: 'What other users see',
      items: [
        'A public note’s title, price, fees, home details, complex name, viewing date, scores, text, photos, and agent or landlord rating with its remark.',
        'Its address down to the road, section and lane, never the house number, and its location rounded to about 100 meters. What you type in a title or text, or show in a photo, is published as it is.',
        'Your comments, and your avatar and confirmed display name beside your public notes and comments.',
        'How many likes and saves a note has, but not who they are from.',
      ],
    },
    {
      heading: 'What other users never see',
      items: [
        'Private notes, private memos and your email address.',
        'Even on a public note: the imported ad image, “Checklist”, “Status”, and “Private details”: “Contact”, “Listing link”, “My offer” and “Private remarks”.',
        'Drafts. They stay on your phone and, on an iPhone, in its backups.',
      ],
    },
    {
      heading: 'Camera, photos and location',
      paragraphs: [
        'The app reads only the photos that you take or choose, and reads your location only when you tap “Use current location”. It works without these permissions.',
      ],
    },
    {
      heading: 'Who else handles data',
      items: [
        'Apple or Google, to sign you in.',
        'Our hosting and mail providers, to store data and send the deletion confirmation. They may be outside Taiwan.',
        'Bugsnag, which receives crash reports with your random user ID, the system and app versions, and your device’s model and state, such as its language and free memory. Reports contain no name, email address or note content.',
        'Our staff, who can access the database and do so only to run the service, review reports or comply with the law.',
      ],
    },
    {
      heading: 'Security and retention',
      paragraphs: [
        'All data is encrypted in transit. The server uses your IP address to limit request rates, and does not store or log it.',
        'We keep your data until you delete it. A deleted account is erased within 24 hours, and disappears from backups within 30 days.',
        'Afterwards we keep its random user ID in logs and crash reports until they expire. We also keep its session hashes, linked to no one, for up to two years, so that a phone that comes back online erases its copy.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'Under Taiwan’s Personal Data Protection Act, you can review, copy, correct and delete your data, and ask us to stop collecting or using it. Edit your notes in the app, export them or delete your account in “Profile”, or write to us.',
      ],
    },
  ],
};

const support: PageContent = {
  title: 'Support',
  introduction: 'If your question is not answered here, write to the address at the end of this page.',
  sections: [
    {
      heading: 'A note says “Pending”',
      paragraphs: [
        'It is saved on your phone, and syncs when you open the app with a connection. Do not sign out or remove the app before then.',
      ],
    },
    {
      heading: 'My notes are missing on a new phone',
      paragraphs: [
        'Sign in the same way as before. Apple and Google sign-ins are separate accounts, even with the same email address. Drafts stay on the phone where you wrote them.',
      ],
    },
    {
      heading: 'An ad could not be read',
      paragraphs: [
        'Use a sharp JPEG, PNG or HEIC image of up to 10 MB that shows one listing. Screenshots work best. You can also paste the ad’s text.',
      ],
    },
    {
      heading: 'A note or comment is abusive, or is about me',
      paragraphs: [
        'Use “Report” on the note or comment. You can also block its author. If you have no account, write to us with the note’s title and district.',
      ],
    },
    {
      heading: 'Data sources',
      items: [
        {
          text: 'Nearby facilities: © OpenStreetMap contributors (ODbL)',
          url: 'https://www.openstreetmap.org/copyright',
        },
        {text: 'Stations: TDX, Ministry of Transportation and Communications', url: 'https://tdx.transportdata.tw'},
        {text: 'Registered prices, road names and districts: Ministry of the Interior', url: 'https://data.gov.tw'},
        {text: 'Government data: Open Government Data License 1.0', url: 'https://data.gov.tw/license'},
      ],
    },
  ],
};

const deleteAccount: PageContent = {
  title: 'Delete account',
  introduction:
    'You can delete your account and all of its data at any time. This cannot be undone, so export any notes that you want to keep first.',
  sections: [
    {
      heading: 'In the app',
      steps: ['Open “Profile”.', 'Tap “Delete account”.', 'Type DELETE and confirm.'],
    },
    {
      heading: 'Without the app',
      paragraphs: [
        'Write to the address below from the email address of your Apple or Google account, and say which of the two you sign in with. If you use Apple’s Hide My Email, include that address. We ask you to confirm by a reply to the address on the account, and then delete it.',
      ],
    },
    {
      heading: 'What happens',
      items: [
        'At once, you are signed out on every device, and your public notes and comments disappear.',
        'Within 24 hours, we erase your profile, notes, photos, likes, comments, saves, memos, reports and imported ads.',
        'We email you a confirmation and revoke your Apple sign-in, unless you have signed in again. Then we erase your address and Apple’s identifier and token. An outage can delay this by about two weeks at most.',
        'Within 30 days, the last backup that contains your data expires.',
      ],
    },
  ],
};

export const ENGLISH_CONTENT: SiteContent = {
  appName: 'Viewing Notes',
  languageName: 'English',
  contactHeading: 'Contact us',
  operatorLabel: 'Operator: ',
  pages: {terms, privacy, support, 'delete-account': deleteAccount},
};

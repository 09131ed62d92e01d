import type { profile as french } from '../fr/profile';

export const profile: typeof french = {
  title: 'Profile',
  dataSection: 'Your data',
  details: {
    title: 'Name and phone',
    saved: 'Profile saved.',
  },
  settings: {
    language: 'Language',
    theme: 'Theme',
    themes: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    },
    languageNotSaved: 'The language of your emails could not be changed.',
  },
  password: {
    title: 'Change password',
    intro: 'Your other devices will be signed out.',
    saved: 'Password changed.',
  },
  card: {
    title: 'Payment card',
    none: 'No card saved',
    genericBrand: 'Card',
    addHeading: 'Add your card once',
    savedHeading: 'Your card is saved',
    automatic: 'Each order is paid automatically, at the quoted price.',
    secure: 'You enter it on our payment provider’s secure page.',
    confidential: 'Cabriole never sees its full number.',
    add: 'Add a card',
    notSaved: 'New card not saved',
    replace: 'Replace the card',
    saved: 'Card saved.',
  },
  export: {
    title: 'Export my data',
    subtitle: 'Profile, addresses and orders',
    fileName: 'cabriole-my-data.json',
  },
  deletion: {
    title: 'Delete my account',
    intro: 'Deletion is permanent.',
    erased: 'Your name, phone, email, addresses and routes are erased.',
    card: 'Your card is deleted at our payment provider.',
    receipts: 'Receipts already issued are kept for accounting.',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This cannot be undone.',
    confirm: 'Delete permanently',
    blocked: 'Your account cannot be deleted yet',
    viewOrders: 'View my orders',
    updateCard: 'Update my card',
    done: 'Your account has been deleted.',
  },
  webConsole: {
    title: 'The console opens on a computer',
    message: 'Sign in with this account in a browser to manage orders.',
    share: 'Share the address',
  },
};

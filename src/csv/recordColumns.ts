/** The columns of an export, in order, with their headings. */
export const EXPORT_HEADINGS = {
  recordType: 'Record type',
  date: 'Date',
  account: 'Account',
  holding: 'Holding',
  owner: 'Owner',
  units: 'Units',
  price: 'Price',
  value: 'Value',
  amount: 'Amount',
  currency: 'Currency',
  note: 'Note',
  isInitialContribution: 'Initial contribution',
  accountType: 'Account type',
  mode: 'Mode',
  symbol: 'Symbol',
  isCashBalance: 'Everyday cash',
  archived: 'Closed',
  institution: 'Institution',
  accountNote: 'Account note',
  ownerColor: 'Owner colour',
  accountId: 'Account id',
  holdingId: 'Holding id',
  ownerId: 'Owner id',
  recordId: 'Record id',
} as const;

export type ExportColumn = keyof typeof EXPORT_HEADINGS;

export const EXPORT_COLUMNS = Object.keys(EXPORT_HEADINGS) as ExportColumn[];

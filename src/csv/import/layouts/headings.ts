import { isCurrency } from '../../../domain/numbers/parseNumber';
import { EXPORT_HEADINGS, type ExportColumn } from '../../recordColumns';
import { toNameKey } from '../names';

/** `type` is an account type or a record type; each cell decides. */
export type Field = ExportColumn | 'type' | 'contribution' | 'withdrawal';

/** The index of each recognized column. */
export type FieldIndexes = Partial<Record<Field, number>>;

/** Headings besides those of an export. An earlier one wins over a later one. */
const SYNONYMS: Partial<Record<Field, string>> = {
  date: 'as of, as at, as of date, valuation date, value date, day, month, period, quarter, year, timestamp, datum, stichtag, monat, jahr, mois, fecha, data, 日付',
  account: 'account name, konto, depot, compte, cuenta, conto, rekening',
  holding:
    'holding name, asset, investment, fund, stock, security, position, name, item, wertpapier, anlage, bezeichnung, nom, nombre, naam',
  owner: 'person, member, holder, who, inhaber, besitzer, titulaire, eigenaar',
  units: 'shares, quantity, qty, anzahl, stück, anteile, quantité, aantal',
  price: 'unit price, share price, nav, kurs, preis, prix, cours, koers',
  value:
    'balance, market value, current value, total value, valuation, worth, total, wert, saldo, kontostand, valeur, solde, valor, waarde',
  amount: 'betrag, montant, importe, bedrag',
  contribution: 'contribution, contributions, cash flow, einzahlung',
  withdrawal: 'withdrawal, withdrawals, auszahlung',
  symbol: 'ticker, isin',
  note: 'notes, comment, comments, memo, notiz, kommentar',
  ownerColor: 'owner color',
  type: 'type, category, kind, typ',
};

/** "Market value (USD)", "market_value" and "MarketValue €" share one key. */
export function toHeadingKey(heading: string): string {
  return toNameKey(heading)
    .replace(/[([].*[)\]]/, '')
    .split(/[\s_.:-]+/)
    .filter(word => word !== 'in' && !isCurrency(word))
    .join('');
}

function listHeadingKeys(field: Field): string[] {
  const exportHeadings: Partial<Record<Field, string>> = EXPORT_HEADINGS;
  return [exportHeadings[field] ?? [], SYNONYMS[field]?.split(', ') ?? []]
    .flat()
    .map(toHeadingKey);
}

const HEADING_KEYS = new Map(
  (Object.keys({ ...EXPORT_HEADINGS, ...SYNONYMS }) as Field[]).map(field => [
    field,
    listHeadingKeys(field),
  ]),
);

export function isDateHeading(heading: string): boolean {
  return HEADING_KEYS.get('date')?.includes(toHeadingKey(heading)) ?? false;
}

export function findFieldIndexes(headings: readonly string[]): FieldIndexes {
  const keys = headings.map(toHeadingKey);
  const indexes: FieldIndexes = {};
  for (const [field, fieldKeys] of HEADING_KEYS) {
    const key = fieldKeys.find(fieldKey => keys.includes(fieldKey));
    if (key !== undefined) {
      indexes[field] = keys.indexOf(key);
    }
  }
  return indexes;
}

/** Names a column by its heading, or by its position when it has none. */
export function getColumnName(
  headings: readonly string[],
  index: number,
): string {
  return headings[index] || `Column ${index + 1}`;
}

import {
  ACCOUNT_TYPES,
  type AccountType,
} from '../../domain/household/entities';

/** Returns the form in which two spellings of one name are equal. */
export function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.(?!\d)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const TOTAL_WORD =
  /^((grand |sub ?-?)?totals?|sum|summe|gesamt\S*|totaal|totale)\b|\b((sub ?-?)?totals?|gesamt):?$|^net ?(worth|assets|value)|^(net|(netto)?vermögen|合計):?$/;
/** "Total stock market" and "Total return" are names of funds. */
const FUND_WORD = /\b(market|stock|bond|return|world|intl|international)\b/;
const STATISTIC_WORD =
  /^(#|no|nr|id|year|month|week|age|jahr|monat|target|goal|average|paid in|contributions?|growth|gains?|returns?)$|\b(change|difference|diff|delta|veränderung|differenz)\b|^[%+/−-]+$|\(%\)|\D%$/;

export function isTotalName(name: string): boolean {
  const key = toNameKey(name);
  return TOTAL_WORD.test(key) && !FUND_WORD.test(key);
}

/** Is true for the name of a figure that a spreadsheet computes or counts. */
export function isDerivedName(name: string): boolean {
  return isTotalName(name) || STATISTIC_WORD.test(toNameKey(name));
}

/** The first match wins: a "home loan" is a loan, "pension savings" a pension. */
const TYPE_PATTERNS: readonly (readonly [AccountType, RegExp])[] = [
  [
    'loan',
    /\b(mortgages?|loans?(?! (to|fund|etf)\b)|debts?(?! fund)|credit cards?|liabilit\w+|heloc|prêt)\b|hypothe|darlehen|kredit/,
  ],
  [
    'pension',
    /\b(pensions?|retirement|40[13] ?\(?[kb]|ira|roth|sipp|superannuation|rrsp|[ep]pf|nps|retraite|pensioen)\b|rente\b/,
  ],
  ['deposit', /\b(deposits?|cds?|gic|fd)\b|festgeld/],
  [
    'bank',
    /\b(savings?|checking|chequing|current|everyday|cash|emergency|wallet|livret)\b|tagesgeld|giro|sparkonto|rekening/,
  ],
  [
    'broker',
    /\b(broker\w*|funds?|etfs?|stocks?|shares?|bonds?|index|equit(y|ies) fund|invest\w*|isa|portfolio|aktien)\b|fonds|depot/,
  ],
  [
    'property',
    /\b(house|home|flat|apartment|property|real estate|land|haus|wohnung|maison)\b|immobili/,
  ],
  ['bank', /\bbank\b/],
];

/** Returns the account type that `name` states or suggests. */
export function inferAccountType(name: string): AccountType | undefined {
  const key = toNameKey(name);
  return (
    ACCOUNT_TYPES.find(type => type === key) ??
    TYPE_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0]
  );
}

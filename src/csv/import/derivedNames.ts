import { isCurrency } from '../../domain/numbers/parseNumber';
import { combinePatterns, toKeywordText } from './names';

// The names of figures that a spreadsheet computes. The patterns are matched
// against lower-case text without accents.

const NET_WORTH = combinePatterns(
  /^(total )?net ?(worth|assets|value)/,
  /^(net|nw|netto|(netto|gesamt)?vermogen|eigen vermogen|formue|formogenhet):?$/,
  /^(patrimoine|patrimonio)( (net|neto|netto|liquido))?:?$/,
  /^(valeur nette|wartosc netto|純資産|净资产|순자산):?$/,
);
const SUM =
  /^((grand )?total|totaal|totale|totalt|sum|summe|summa|suma|gesamt|razem|yhteensa|合計|合计|합계)( ?\(.*\))?:?$/;
const SUBTOTAL = combinePatterns(
  /^((grand |sub ?-?|sous-)?totals?|sum|summe|summa|gesamt\S*|zwischensumme|totaal|totale|razem)\b/,
  /\b((sub ?-?)?totals?|gesamt):?$/,
);
/** "Total stock market" and "Total return" are names of funds. */
const FUND_WORD = /\b(market|stock|bond|return|world|intl|international)\b/;

const STATISTIC = combinePatterns(
  /^(#|no|nr|id|year|month|week|age|jahr|monat|target|goal|average)$/,
  /^(paid in|contributions?|growth|gains?|returns?|gain\/loss|profit)$/,
  /^(salary|income|expenses|spending|mom|yoy|ytd)$/,
  /\b(change|difference|diff|veranderung|differenz|verschil)\b/,
  /\b(delta|increase|evolution)$/,
  /\b(variation|variacion|variacao|variazione|forandring|zmiana)\b/,
  /\b(savings?|interest|exchange|fx|growth) rate$|^rate$/,
  /^[%+/−-]+$|^[δ∆]|\(%\)|\D%$/,
);

export function isNetWorthName(name: string): boolean {
  return NET_WORTH.test(toKeywordText(name));
}

/** Is true for "Total" and false for "Total assets". */
export function isSumName(name: string): boolean {
  return SUM.test(toKeywordText(name));
}

export function isTotalName(name: string): boolean {
  const text = toKeywordText(name);
  return (
    [NET_WORTH, SUM, SUBTOTAL].some(pattern => pattern.test(text)) &&
    !FUND_WORD.test(text)
  );
}

/** Is true for an exchange rate such as "USD/GBP". */
function isCurrencyPair(name: string): boolean {
  return name.includes('/') && name.split('/').every(isCurrency);
}

/** Is true for the name of a figure that a spreadsheet computes or counts. */
export function isDerivedName(name: string): boolean {
  const text = toKeywordText(name);
  const isStatistic = STATISTIC.test(text) && !/\b(fund|etf)$/.test(text);
  return isTotalName(name) || isStatistic || isCurrencyPair(name);
}

/**
 * Is true for "ISA deposits" beside "ISA", and for "VTI price" or "VTI shares"
 * beside "VTI value". `otherNames` holds results of `toKeywordText`.
 */
export function isDetailName(
  name: string,
  otherNames: ReadonlySet<string>,
): boolean {
  const [, subject] =
    /^(.+) (contributions?|deposits?|withdrawals?|paid in|cost|gain|rate|price|shares|units)$/.exec(
      toKeywordText(name),
    ) ?? [];
  return (
    subject !== undefined &&
    [subject, `${subject} value`, `${subject} balance`].some(other =>
      otherNames.has(other),
    )
  );
}

import {
  ACCOUNT_TYPES,
  type AccountType,
} from '../../domain/household/entities';
import { combinePatterns, toKeywordText } from './names';

// The patterns are matched against lower-case text without accents.

const LOAN = combinePatterns(
  /\b(mortgages?|loans?(?! (to|fund|etf)\b)|debts?(?! (fund|mf|etf))|liabilit\w+)\b/,
  /\b(credit cards?|line of credit|overdraft|heloc|hecs)\b/,
  /^(amex|visa|mastercard)( card)?$/,
  /\b(prets?|emprunts?|dettes?|credit (immo\w*|auto|conso\w*))\b/,
  /\b(prestamos?|deudas?|mutuo|prestit[oi]|financiamento|emprestimo|dividas?)\b/,
  /hypothe|hipote|darlehen|kred[iy]t(?!anstalt)|schuld(en)?\b|lening\b/,
  /(bo|bolig|bil|studie)lan\b|laina\b|ローン|房贷|贷款|대출/,
);
const PENSION = combinePatterns(
  /\b(pensions?|retirement|40[13] ?\(?[kb]|ira|roth|sipp|rrsp|[ep]pf|nps)\b/,
  /\b(superannuation|kiwisaver|ideco|retraite|pensioen|pensione|pensiones)\b/,
  /^super$|\b(betriebs|alters)?rente\b|riester|rurup|saule 3|年金/,
);
const DEPOSIT = /\b(deposits?|cds?|gic|fd)\b|festgeld/;
const BANK = combinePatterns(
  /\b(savings?|checking|chequing|current|everyday|cash|emergency|wallet|offset)\b/,
  /\b(livret|epargne|courant|corriente|corrente|nomina|ahorros?|poupanca)\b/,
  /tagesgeld|giro|spar(konto|buch)|(betaal|spaar)rekening|預金|存款|예금/,
);
const BROKER = combinePatterns(
  /\b(broker\w*|funds?|etfs?|stocks?|shares?|bonds?|index|invest\w*|portfolio)\b/,
  /\b(n?isa|pea|aktien|fond[io]?|acciones|acoes)\b|fonds|depot|belegg/,
);
const PROPERTY = combinePatterns(
  /\b(house|home|flat|apartment|condo|property|real estate|land)\b/,
  /\b(haus|wohnung|maison|casa|vivienda|woning)\b|immobili/,
);

/** The first match wins: a "home loan" is a loan, "pension savings" a pension. */
const TYPE_PATTERNS: readonly (readonly [AccountType, RegExp])[] = [
  ['loan', LOAN],
  ['pension', PENSION],
  ['deposit', DEPOSIT],
  ['bank', BANK],
  ['broker', BROKER],
  ['property', PROPERTY],
  ['bank', /\bbank\b|konto\b|rekening\b/],
];

const LOAN_HEADING = combinePatterns(
  /^([\w-]+ )?(liabilities|debts|loans):?$/,
  /^(debt|credit cards|what (i|we) owe|schulden|verbindlichkeiten|passiva):?$/,
  /^(passifs?|dettes|pasivos?|deudas|passivos?|dividas|passivita|debiti):?$/,
  /^(skulder|gjeld|負債|부채):?$/,
);
const ASSET_HEADING =
  /\b(assets|what (i|we) own|a[ck]tiv(a|os?)|actifs?|ativos?|attivita|bezittingen)\b|vermogen|資産/;

/** Returns the account type that `name` states or suggests. */
export function inferAccountType(name: string): AccountType | undefined {
  const text = toKeywordText(name);
  return (
    ACCOUNT_TYPES.find(type => type === text) ??
    TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0]
  );
}

/** Is true for "Liabilities" and false for the name of one loan. */
export function isLoanHeading(heading: string): boolean {
  return LOAN_HEADING.test(toKeywordText(heading));
}

export function isAssetHeading(heading: string): boolean {
  const type = inferAccountType(heading);
  return type === undefined
    ? ASSET_HEADING.test(toKeywordText(heading))
    : type !== 'loan';
}

// A spreadsheet evaluates a cell that starts with one of these characters.
// Text that already has apostrophes before one gets another, so that
// unescapeText is an exact inverse.
const FORMULA_START = /^'*[=+\-@\t\r]/;

export function escapeText(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell)
    ? cell.slice(1)
    : cell;
}

import { formatList } from '../../domain/formatting/textFormatters';

const MAX_ITEM_COUNT = 3;

/** `A and B`, or `A, B, C and 4 more`. */
export function formatShortList(items: readonly string[]): string {
  const restCount = items.length - MAX_ITEM_COUNT;
  return formatList(
    restCount > 0
      ? [...items.slice(0, MAX_ITEM_COUNT), `${restCount} more`]
      : items,
  );
}

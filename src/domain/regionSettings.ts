import type { NumberSeparators } from './numbers/parseNumber';

/** The device's regional preferences. The app's language is always English. */
export interface RegionSettings extends NumberSeparators {
  /** ISO 3166-1 alpha-2, such as `DE`. */
  readonly regionCode: string;
  /** ISO 4217; the default base currency. */
  readonly currencyCode: string;
}

/** Returns the Intl locale with English names and the region's conventions. */
export function getLocaleTag({ regionCode }: RegionSettings): string {
  return `en-${regionCode}`;
}

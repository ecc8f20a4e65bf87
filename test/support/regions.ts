import type { RegionSettings } from '../../src/domain/regionSettings';

function createRegion(
  regionCode: string,
  currencyCode: string,
  decimalSeparator: string,
  groupingSeparator: string,
): RegionSettings {
  return { regionCode, currencyCode, decimalSeparator, groupingSeparator };
}

export const REGIONS = {
  'en-US': createRegion('US', 'USD', '.', ','),
  'en-IN': createRegion('IN', 'INR', '.', ','),
  'en-NL': createRegion('NL', 'EUR', ',', '.'),
  'de-DE': createRegion('DE', 'EUR', ',', '.'),
  'de-CH': createRegion('CH', 'CHF', '.', '’'),
  'fr-FR': createRegion('FR', 'EUR', ',', '\u202F'),
  'ja-JP': createRegion('JP', 'JPY', '.', ','),
  'ko-KR': createRegion('KR', 'KRW', '.', ','),
};

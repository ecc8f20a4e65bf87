import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { RegionSettings } from '../domain/regionSettings';

export function readRegionSettings(): RegionSettings {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  const [currencyCode = 'USD'] = getCurrencies();
  return {
    regionCode: getCountry(),
    currencyCode,
    decimalSeparator,
    groupingSeparator,
  };
}

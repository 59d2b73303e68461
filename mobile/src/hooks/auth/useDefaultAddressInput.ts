import { useAdapters } from '@/context/AppContext';
import { getDefaultCountry } from '@/utils/countries';

import type { AddressInput } from './addressInput';

/** The address field's initial value, with the phone's country. */
export function useDefaultAddressInput(text = ''): AddressInput {
  return { text, country: getDefaultCountry(useAdapters().locale.regionCode) };
}

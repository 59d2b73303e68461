import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { nativeLocalization } from './nativeLocalization';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({}));

function mockI18nManager({ isRTL }: { isRTL: boolean }) {
  jest.clearAllMocks();
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL, doLeftAndRightSwapInRTL: false });
  return { allowRTL: jest.spyOn(I18nManager, 'allowRTL'), forceRTL: jest.spyOn(I18nManager, 'forceRTL') };
}

it('restarts a left-to-right app for Arabic', () => {
  const { forceRTL } = mockI18nManager({ isRTL: false });

  nativeLocalization.applyLanguage({ languageTag: 'ar', direction: 'rtl' });

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('restarts without mirroring for English on a right-to-left phone', () => {
  const { allowRTL } = mockI18nManager({ isRTL: true });

  nativeLocalization.applyLanguage({ languageTag: 'en', direction: 'ltr' });

  expect(allowRTL).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not restart when the direction is unchanged', () => {
  mockI18nManager({ isRTL: true });

  nativeLocalization.applyLanguage({ languageTag: 'ar', direction: 'rtl' });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

// The small modules that describe the phone, and its vibrator.
import {freshState, installNativeModule} from './system';

export const handset = freshState(() => ({
  tags: ['fil-PH', 'en-PH'],
  vibrations: [],
  vibratorBroken: false,
  isScreenKeptOn: false,
}));

/** What the build's .env held. */
export const buildSettings = {};

installNativeModule('RNCConfigModule', {
  getConfig: () => ({config: buildSettings}),
});

installNativeModule('RNDeviceInfo', {
  model: 'SM-A055F',
  appVersion: '1.2.3',
  getUniqueId: async () => 'dd96dec43fb81c97',
});

installNativeModule('ReactNativeKCKeepAwake', {
  activate: () => void (handset.isScreenKeptOn = true),
  deactivate: () => void (handset.isScreenKeptOn = false),
});

installNativeModule('RNLocalize', {
  getLocales: () =>
    handset.tags.map(tag => ({languageTag: tag.replace('419', 'UN')})),
  getNumberFormatSettings: () => ({
    decimalSeparator: '.',
    groupingSeparator: ',',
  }),
  getCurrencies: () => ['PHP', 'USD'],
});

installNativeModule('RNHapticFeedback', {
  trigger(effect) {
    if (handset.vibratorBroken) {
      throw new Error('No vibrator');
    }
    handset.vibrations.push(effect);
  },
});

import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import QuickCrypto from 'react-native-quick-crypto';
import { captureRef } from 'react-native-view-shot';
import { v4 as createUuid } from 'uuid';
import type { AppServices } from '../types';
import { createNetworkService } from './createNetworkService';
import { createPushService } from './createPushService';
import { createSoundService } from './createSoundService';
import { keystoreService } from './keystoreService';
import { NativeGradient } from './NativeGradient';
import { pdfService } from './pdfService';
import { shareService } from './shareService';
import { storageService } from './storageService';

const UUID_BYTE_COUNT = 16;

const HAPTIC_EFFECTS = {
  selection: 'selection',
  success: 'notificationSuccess',
} as const;

export function createNativeServices(apiBaseUrl: string): AppServices {
  return {
    apiBaseUrl,
    storage: storageService,
    keystore: keystoreService,
    network: createNetworkService(),
    ids: {
      createUuid: () =>
        createUuid({ random: QuickCrypto.randomBytes(UUID_BYTE_COUNT) }),
    },
    device: {
      getDetails: () => ({
        model: DeviceInfo.getModel(),
        systemName: DeviceInfo.getSystemName(),
        systemVersion: DeviceInfo.getSystemVersion(),
        appVersion: DeviceInfo.getVersion(),
      }),
    },
    haptics: { play: kind => HapticFeedback.trigger(HAPTIC_EFFECTS[kind]) },
    sound: createSoundService(),
    push: createPushService(),
    share: shareService,
    clipboard: { copyText: text => Clipboard.setString(text) },
    capture: { captureView: ref => captureRef(ref, { format: 'png' }) },
    pdf: pdfService,
    links: { openUrl: url => Linking.openURL(url) },
    Gradient: NativeGradient,
  };
}

import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {isSQLCipher, open} from '@op-engineering/op-sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import AudioRecord from 'react-native-audio-record';
import BackgroundActions from 'react-native-background-actions';
import {getBrand, getModel, getVersion} from 'react-native-device-info';
import ReactNativeFs from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import * as Keychain from 'react-native-keychain';
import {getCountry} from 'react-native-localize';
import * as Permissions from 'react-native-permissions';
import * as QuickBase64 from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';
import Share from 'react-native-share';
import Sound from 'react-native-sound';

import type {Services} from '..';
import {BUILD_SETTINGS} from './BuildSettings';
import {createNativeAppleSignIn} from './NativeAppleSignIn';
import {createNativeAudioCapture} from './NativeAudioCapture';
import {createNativeAudioPlayback} from './NativeAudioPlayback';
import {createNativeBackgroundTask} from './NativeBackgroundTask';
import {createNativeCrypto} from './NativeCrypto';
import {createNativeDatabaseDriver} from './NativeDatabaseDriver';
import {createNativeFileSystem} from './NativeFileSystem';
import {createNativeGoogleSignIn} from './NativeGoogleSignIn';
import {createNativeKeystore} from './NativeKeystore';
import {createNativeLocation} from './NativeLocation';
import {createNativeNetworkStatus} from './NativeNetworkStatus';
import {createNativePdf} from './NativePdf';
import {createNativePermissions} from './NativePermissions';
import {createNativePush} from './NativePush';
import {createNativeShare} from './NativeShare';
import {createAndroidDatePicker} from './AndroidDatePicker';
import {IosDatePicker} from './IosDatePicker';
import {NativeMapView} from './NativeMapView';
import {NativeSignInButton} from './NativeSignInButton';

/** Injects each device library into its adapter. */
export function createNativeServices(): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const crypto = createNativeCrypto(QuickCrypto);
  const fileSystem = createNativeFileSystem(ReactNativeFs, QuickBase64);
  // The library excludes its default store from iOS backups.
  const keyValueStorage = AsyncStorage;

  return {
    config: {apiBaseUrl: BUILD_SETTINGS.apiBaseUrl},
    audioCapture: createNativeAudioCapture(AudioRecord, QuickBase64, platform),
    audioPlayback: createNativeAudioPlayback(Sound),
    backgroundTask: createNativeBackgroundTask(BackgroundActions, platform),
    permissions: createNativePermissions(Permissions, platform),
    location: createNativeLocation(Geolocation),
    keystore: createNativeKeystore(Keychain),
    crypto,
    databaseDriver: createNativeDatabaseDriver({open, isSQLCipher}, fileSystem),
    keyValueStorage,
    fileSystem,
    pdf: createNativePdf(generatePDF, {fileSystem, crypto}, ReactNativeFs.TemporaryDirectoryPath),
    share: createNativeShare(Share, platform),
    identity: {
      ...createNativeGoogleSignIn(GoogleSignin, BUILD_SETTINGS, platform),
      ...createNativeAppleSignIn({appleAuth, appleAuthAndroid}, BUILD_SETTINGS, platform),
      SignInButton: NativeSignInButton,
    },
    push: createNativePush(Permissions, {keyValueStorage, crypto}),
    networkStatus: createNativeNetworkStatus(NetInfo),
    deviceInfo: {getModel: () => `${getBrand()} ${getModel()}`, getCountryCode: getCountry, getAppVersion: getVersion},
    MapView: NativeMapView,
    DatePicker: platform === 'ios' ? IosDatePicker : createAndroidDatePicker(DateTimePickerAndroid),
  };
}

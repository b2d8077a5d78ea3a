import type {ComponentType} from 'react';

import type {CryptoService} from '../../core/cryptography';
import type {AppConfig} from '../Config/AppConfig';
import type {AudioCaptureService} from './AudioCaptureService';
import type {AudioPlaybackService} from './AudioPlaybackService';
import type {BackgroundTaskService} from './BackgroundTaskService';
import type {DatabaseDriver} from './DatabaseDriver';
import type {DatePickerProps} from './DatePickerProps';
import type {DeviceInfoService} from './DeviceInfoService';
import type {FileSystemService} from './FileSystemService';
import type {IdentityService} from './IdentityService';
import type {KeystoreService} from './KeystoreService';
import type {KeyValueStorage} from './KeyValueStorage';
import type {LocationService} from './LocationService';
import type {MapViewProps} from './MapViewProps';
import type {NetworkStatusService} from './NetworkStatusService';
import type {PdfService} from './PdfService';
import type {PermissionService} from './PermissionService';
import type {PushService} from './PushService';
import type {ShareService} from './ShareService';

/** Every device capability. An entry point passes an implementation to createApp. */
export interface Services {
  config: AppConfig;
  audioCapture: AudioCaptureService;
  audioPlayback: AudioPlaybackService;
  backgroundTask: BackgroundTaskService;
  permissions: PermissionService;
  location: LocationService;
  keystore: KeystoreService;
  crypto: CryptoService;
  databaseDriver: DatabaseDriver;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystemService;
  pdf: PdfService;
  share: ShareService;
  identity: IdentityService;
  push: PushService;
  networkStatus: NetworkStatusService;
  deviceInfo: DeviceInfoService;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

import {createElement} from 'react';

import type {Services} from '../../App/Services';
import {createFaultInjector} from './device/FaultInjector';
import {createFileTree, createMemoryFileSystem} from './device/MemoryFileSystem';
import {nodeCrypto} from './device/nodeCrypto';
import {
  createTestBackgroundTask,
  createTestIdentity,
  createTestKeystore,
  createTestKeyValueStorage,
  createTestLocation,
  createTestNetworkStatus,
  createTestPdf,
  createTestPermissions,
  createTestPush,
  createTestShare,
} from './device/systemServices';
import {createTestDatabaseDriver} from './device/TestDatabaseDriver';
import {createTestMicrophone} from './device/TestMicrophone';
import {createTestPlayback} from './device/TestPlayback';

/** What survives a restart of the app. */
const createDeviceState = () => ({
  fileTree: createFileTree(),
  databaseFileNames: new Map(),
  secrets: new Map(),
  keyValueItems: new Map(),
  permissionStatuses: {microphone: 'granted', location: 'denied'} as const,
  pushToken: nodeCrypto.createUuid(),
});

function createProcessServices(deviceState: ReturnType<typeof createDeviceState>, overrides: Partial<Services>) {
  const faults = createFaultInjector();
  const fileSystem = createMemoryFileSystem(deviceState.fileTree, faults);
  return {
    // No HTTP client supports this scheme, so without a server a request fails before it opens a socket.
    config: {apiBaseUrl: 'unreachable://server'},
    audioCapture: createTestMicrophone(),
    audioPlayback: createTestPlayback(fileSystem),
    backgroundTask: createTestBackgroundTask(),
    permissions: createTestPermissions(deviceState.permissionStatuses),
    location: createTestLocation(),
    keystore: createTestKeystore(deviceState.secrets, faults),
    crypto: nodeCrypto,
    databaseDriver: createTestDatabaseDriver(deviceState.databaseFileNames, faults),
    keyValueStorage: createTestKeyValueStorage(deviceState.keyValueItems, faults),
    fileSystem,
    pdf: createTestPdf(fileSystem),
    share: createTestShare(fileSystem),
    identity: createTestIdentity(),
    push: createTestPush(deviceState.pushToken),
    networkStatus: createTestNetworkStatus(),
    deviceInfo: {getModel: () => 'Test phone', getCountryCode: () => 'KR', getAppVersion: () => '1.0.0'},
    // Host elements that carry their props, so that `fireEvent` reaches the callbacks.
    MapView: (props: object) => createElement('View', {testID: 'map-view', ...props}),
    DatePicker: (props: object) => createElement('View', {testID: 'date-picker', ...props}),
    ...(overrides as object),

    faults,
    /** Kills this process and returns the services of the next launch, on the same stored data. */
    restartProcess(nextOverrides: Partial<Services> = overrides) {
      faults.killProcess();
      return createProcessServices(deviceState, nextOverrides);
    },
  };
}

/** A new phone. Each service also has the properties through which a test controls or inspects it. */
export const createTestServices = (overrides: Partial<Services> = {}) =>
  createProcessServices(createDeviceState(), overrides);

export type TestServices = ReturnType<typeof createTestServices>;

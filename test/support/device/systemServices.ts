import {createElement} from 'react';

import type {BackgroundNotification} from '../../../App/Services/BackgroundTaskService';
import type {IdentityCredential, SignInButtonProps} from '../../../App/Services/IdentityService';
import type {PositionFix} from '../../../App/Services/LocationService';
import type {NetworkStatus} from '../../../App/Services/NetworkStatusService';
import type {PermissionName, PermissionStatus} from '../../../App/Services/PermissionService';
import type {SharedFile} from '../../../App/Services/ShareService';
import {createFakePush} from '../../../dev/standIns/FakePush';
import {createObservableValue} from '../../../dev/standIns/ObservableValue';
import type {FaultInjector} from './FaultInjector';
import type {MemoryFileSystem} from './MemoryFileSystem';

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export function createTestKeystore(secrets: Map<string, string>, faults: FaultInjector) {
  const keystore = {
    secrets,
    isReadable: true,
    getSecret: (name: string): Promise<string | null> =>
      faults.runRead(() => {
        if (!keystore.isReadable) throw new Error('The keystore is locked');
        return secrets.get(name) ?? null;
      }),
    setSecret: (name: string, value: string) => faults.runWrite(() => void secrets.set(name, value)),
    removeSecret: (name: string) => faults.runWrite(() => void secrets.delete(name)),
  };
  return keystore;
}

/** redux-persist writes on a timer, so these writes are not counted: they would make write numbers vary between runs. */
export const createTestKeyValueStorage = (items: Map<string, string>, faults: FaultInjector) => ({
  items,
  getItem: (key: string) => faults.runRead(() => items.get(key) ?? null),
  setItem: (key: string, value: string) => faults.runRead(() => void items.set(key, value)),
  removeItem: (key: string) => faults.runRead(() => void items.delete(key)),
});

export function createTestPermissions(statuses: PermissionStatuses) {
  const permissions = {
    statuses,
    /** What the user answers at the system prompt, which appears only while the status is `denied`. */
    answers: {microphone: 'granted', location: 'granted'} as PermissionStatuses,
    openSettingsCount: 0,
    checkPermission: async (name: PermissionName) => statuses[name],
    async requestPermission(name: PermissionName) {
      if (statuses[name] === 'denied') statuses[name] = permissions.answers[name];
      return statuses[name];
    },
    async openSettings() {
      permissions.openSettingsCount++;
    },
  };
  return permissions;
}

export function createTestLocation() {
  const location = {
    /** Null never answers; an Error rejects. */
    position: {lat: 37.56965, lon: 126.9779, accuracyM: 15} as PositionFix | Error | null,
    getPosition: () =>
      new Promise<PositionFix>((resolve, reject) => {
        if (location.position instanceof Error) reject(location.position);
        else if (location.position) resolve(location.position);
      }),
  };
  return location;
}

export function createTestNetworkStatus() {
  const status = createObservableValue<NetworkStatus>({isOnline: true, isUnmetered: true});
  return {
    /** Changes what the app is told. Requests still reach their server. */
    setStatus: (changes: Partial<NetworkStatus>) => status.setValue({...status.getValue(), ...changes}),
    subscribe(listener: (status: NetworkStatus) => void) {
      listener(status.getValue());
      return status.subscribe(listener);
    },
  };
}

export function createTestPush(token: string) {
  const push = {
    token,
    isAllowed: true,
    ...createFakePush({requestPermission: async (): Promise<boolean> => push.isAllowed, register: async () => token}),
  };
  return push;
}

/** The file is a PDF header followed by the HTML. End-to-end tests print real PDFs. */
export function createTestPdf(fileSystem: MemoryFileSystem) {
  const renderedHtml: string[] = [];
  return {
    renderedHtml,
    async renderPdf(html: string) {
      const path = `${fileSystem.cacheDirectory}/print-${renderedHtml.push(html)}.pdf`;
      await fileSystem.writeBytes(path, Buffer.from(`%PDF-1.4\n${html}`));
      return path;
    },
  };
}

export function createTestShare(fileSystem: MemoryFileSystem) {
  const sharedFiles: (SharedFile & {bytes: Uint8Array})[] = [];
  return {
    sharedFiles,
    async shareFile(file: SharedFile) {
      if (!file.path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(`path must be in the cache directory, received ${file.path}`);
      }
      sharedFiles.push({...file, bytes: fileSystem.getFileBytes(file.path)});
    },
  };
}

export function createTestBackgroundTask() {
  const backgroundTask = {
    /** Null while the task is stopped. */
    notification: null as BackgroundNotification | null,
    async start(notification: BackgroundNotification) {
      backgroundTask.notification = notification;
    },
    async stop() {
      backgroundTask.notification = null;
    },
  };
  return backgroundTask;
}

export function createTestIdentity() {
  const identity = {
    /** Replace it to sign in; the default cancels. */
    createCredential: async (_provider: string, _nonce?: string): Promise<IdentityCredential | null> => null,
    signOutCount: 0,
    signInWithGoogle: (): Promise<IdentityCredential | null> => identity.createCredential('google'),
    signInWithApple: (nonce: string): Promise<IdentityCredential | null> => identity.createCredential('apple', nonce),
    async signOut() {
      identity.signOutCount++;
    },
    SignInButton: ({label, isDisabled, onPress}: SignInButtonProps) =>
      createElement('View', {
        accessible: true,
        role: 'button',
        'aria-label': label,
        'aria-disabled': isDisabled,
        onPress: () => isDisabled || onPress(),
      }),
  };
  return identity;
}

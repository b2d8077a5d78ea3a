import {all, call, put, select, takeEvery, takeLeading} from 'typed-redux-saga';

import {i18n} from '../Localization';
import type {PermissionName, PermissionStatus} from '../Services/PermissionService';
import {
  completeOnboarding,
  openSystemSettings,
  requestPermission,
  setPermissionStatus,
} from '../Stores/Permissions/Actions';
import {setForeground} from '../Stores/Runtime/Actions';
import {updateSettings} from '../Stores/Settings/Actions';
import {selectSettings} from '../Stores/Settings/Selectors';
import {getDependencies, reportFailure} from './SagaContext';

const PERMISSION_NAMES: PermissionName[] = ['microphone', 'location'];

function* recordStatus(name: PermissionName, systemStatus: PermissionStatus) {
  const {refusedPermissions} = yield* select(selectSettings);
  const wasRefused = refusedPermissions.includes(name);
  const status = systemStatus === 'denied' && wasRefused ? 'blocked' : systemStatus;
  if (wasRefused !== (status === 'blocked')) {
    const otherNames = refusedPermissions.filter(refusedName => refusedName !== name);
    yield* put(updateSettings({refusedPermissions: wasRefused ? otherNames : [...otherNames, name]}));
  }
  yield* put(setPermissionStatus({name, status}));
}

/** Prompts if necessary, and returns whether the permission is granted. */
export function* ensurePermission(name: PermissionName) {
  const {permissions} = yield* getDependencies();
  const isGranted =
    (yield* call(() => permissions.checkPermission(name))) === 'granted' ||
    (yield* call(() => permissions.requestPermission(name))) === 'granted';
  yield* recordStatus(name, isGranted ? 'granted' : 'blocked');
  return isGranted;
}

function* refreshStatuses() {
  const {permissions} = yield* getDependencies();
  const statuses = yield* all(PERMISSION_NAMES.map(name => call(() => permissions.checkPermission(name))));
  for (const [index, name] of PERMISSION_NAMES.entries()) yield* recordStatus(name, statuses[index]);
}

function* openSettings() {
  const {permissions} = yield* getDependencies();
  try {
    yield* call(() => permissions.openSettings());
  } catch (error) {
    yield* reportFailure(i18n.t('permissions.settingsUnavailable'), error);
  }
}

function* finishOnboarding() {
  try {
    yield* ensurePermission('microphone');
  } finally {
    yield* put(updateSettings({hasCompletedOnboarding: true}));
  }
}

export function* watchPermissionRequests() {
  yield* takeLeading(requestPermission, ({payload: name}) => ensurePermission(name));
  yield* takeLeading(completeOnboarding, finishOnboarding);
  yield* takeLeading(openSystemSettings, openSettings);
  yield* takeEvery(setForeground, function* refreshOnReturn({payload: isForeground}) {
    if (isForeground) yield* refreshStatuses();
  });
  yield* refreshStatuses();
}

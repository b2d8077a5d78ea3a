import {createAction} from '@reduxjs/toolkit';

/** The resulting state is `settings.areNotificationsEnabled`. */
export const toggleNotifications = createAction<boolean>('push/toggleNotifications');
export const openNotifiedPost = createAction<string>('push/openNotifiedPost');

import {createReducer} from '@reduxjs/toolkit';

export const mapSharingReducer = createReducer({}, builder => builder);

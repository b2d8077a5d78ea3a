import type {RootState} from '..';

export const selectDataExport = (state: RootState) => state.dataExport;

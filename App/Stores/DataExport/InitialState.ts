export interface DataExportFailure {
  message: string;
  /** An export without the server's data can still succeed. */
  isServerFailure: boolean;
}

interface DataExportState {
  status: 'closed' | 'choosing' | 'exporting';
  /** The size of all recordings as WAV files. */
  audioByteLength: number;
  /** 0 to 1. It is 1 only while the share sheet is open. */
  progress: number;
  failure: DataExportFailure | null;
}

export const initialDataExportState: DataExportState = {
  status: 'closed',
  audioByteLength: 0,
  progress: 0,
  failure: null,
};

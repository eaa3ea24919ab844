import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeletionStatus, type Identity } from '@/domain/backup/identity';
import type { CloudUsage, TransferProgress } from '@/domain/backup/types';
import type { NetworkStatus } from '@/services/Network';

type DeviceConditions = { networkStatus: NetworkStatus; isInForeground: boolean };

type BackupSliceState = DeviceConditions & {
  /** Null until the secure storage has been read. */
  identity: Identity | null;
  /** The progress of the latest upload or download. */
  transfer: TransferProgress | null;
  usage: CloudUsage | null;
};

const initialState: BackupSliceState = {
  networkStatus: 'offline',
  isInForeground: true,
  identity: null,
  transfer: null,
  usage: null,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    setDeviceConditions(state, { payload }: PayloadAction<DeviceConditions>) {
      state.networkStatus = payload.networkStatus;
      state.isInForeground = payload.isInForeground;
    },
    setIdentity(state, { payload }: PayloadAction<Identity>) {
      if (payload.current.installId !== state.identity?.current.installId) state.usage = null;
      state.identity = payload;
    },
    /** The next update of the identity stores this state. */
    markWipeFailed(state) {
      if (state.identity) state.identity.wipeState = 'failed';
    },
    setTransfer(state, { payload }: PayloadAction<TransferProgress | null>) {
      state.transfer = payload;
    },
    setUsage(state, { payload }: PayloadAction<CloudUsage>) {
      state.usage = payload;
    },
  },
  selectors: {
    selectIdentity: (state) => state.identity,
    selectInstallId: (state) => state.identity?.current.installId ?? null,
    selectDeletionStatus: (state, hasServer: boolean) =>
      state.identity ? getDeletionStatus(state.identity, hasServer) : 'none',
    selectIsOnline: (state) => state.networkStatus !== 'offline',
    selectIsInForeground: (state) => state.isInForeground,
    selectTransfer: (state) => state.transfer,
    /** Returns the transferred fraction, or null if the latest transfer is of another video. */
    selectTransferFraction: ({ transfer }, videoId: string) =>
      transfer?.videoId === videoId ? transfer.offset / transfer.sizeBytes : null,
    selectUsage: (state) => state.usage,
  },
});

export const { markWipeFailed, setDeviceConditions, setIdentity, setTransfer, setUsage } =
  backupSlice.actions;
export const {
  selectIdentity,
  selectInstallId,
  selectDeletionStatus,
  selectIsOnline,
  selectIsInForeground,
  selectTransfer,
  selectTransferFraction,
  selectUsage,
} = backupSlice.selectors;

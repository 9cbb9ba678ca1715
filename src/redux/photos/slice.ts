import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhotoMetadata } from '../../api/photoTransfer';
import type { ErrorCode } from '../../api/schema';
import type { Collection } from '../../domain/records';
import { operationsSettled } from '../actions';

export type UploadState = 'pending' | 'uploading' | 'done' | 'failed';

export interface JobPhoto extends PhotoMetadata {
  uploadState: UploadState;
}

export interface PhotoUpload extends JobPhoto {
  attempts: number;
  /** Set when the server rejects the photo, which then waits for Retry or Discard. */
  lastError: ErrorCode | null;
}

interface PhotosState {
  /** A finished upload stays until a pull has brought its job's new photo list. */
  uploads: Collection<PhotoUpload>;
}

const initialState: PhotosState = { uploads: {} };

const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoQueued(state, { payload: photo }: PayloadAction<PhotoMetadata>) {
      state.uploads[photo.id] = { ...photo, uploadState: 'pending', attempts: 0, lastError: null };
    },
    uploadStateChanged(
      state,
      action: PayloadAction<{ id: string; uploadState: UploadState; lastError?: ErrorCode }>,
    ) {
      const { id, uploadState, lastError = null } = action.payload;
      const upload = state.uploads[id];
      if (upload) {
        upload.uploadState = uploadState;
        upload.lastError = lastError;
        upload.attempts += uploadState === 'uploading' ? 1 : 0;
      }
    },
    uploadsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      ids.forEach(id => delete state.uploads[id]);
    },
  },
  extraReducers: builder =>
    builder.addCase(operationsSettled, (state, { payload: outcomes }) => {
      for (const { operation } of outcomes) {
        if (operation.op === 'removePhoto') {
          delete state.uploads[operation.payload.photoId];
        }
      }
    }),
});

export const { photoQueued, uploadStateChanged, uploadsRemoved } = photosSlice.actions;
export const photosReducer = photosSlice.reducer;

import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

const MAX_TOAST_COUNT = 3;

export interface Toast {
  id: string;
  tone: 'reward' | 'success' | 'error';
  message: string;
}

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastShown: {
      prepare: (toast: Omit<Toast, 'id'>) => ({
        payload: { ...toast, id: nanoid() },
      }),
      reducer(state, { payload }: PayloadAction<Toast>) {
        const isRepeated = state.some(
          toast => toast.message === payload.message,
        );
        if (
          !isRepeated &&
          (state.length < MAX_TOAST_COUNT || payload.tone === 'error')
        ) {
          state.push(payload);
        }
      },
    },
    toastExpired: (state, { payload }: PayloadAction<string>) =>
      state.filter(toast => toast.id !== payload),
  },
});

export const { toastShown, toastExpired } = toastsSlice.actions;

import { createSlice } from '@reduxjs/toolkit';

/** Counts the open recording and marking screens, during which background work pauses. */
export const activitySlice = createSlice({
  name: 'activity',
  initialState: { activeCount: 0 },
  reducers: {
    beginTimingActivity(state) {
      state.activeCount += 1;
    },
    endTimingActivity(state) {
      state.activeCount = Math.max(0, state.activeCount - 1);
    },
  },
  selectors: { selectIsTimingActive: (state) => state.activeCount > 0 },
});

export const { beginTimingActivity, endTimingActivity } = activitySlice.actions;
export const { selectIsTimingActive } = activitySlice.selectors;

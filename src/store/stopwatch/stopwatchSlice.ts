import { createSlice } from '@reduxjs/toolkit';

export const stopwatchSlice = createSlice({ name: 'stopwatch', initialState: {}, reducers: {} });

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DateRange } from '@/domain/calendar';
import type { SearchDataType } from '@/domain/searchResult';

import { sessionEnded } from './sessionSlice';

export interface SearchState {
  dataType: SearchDataType;
  /** The dates in the form. Null stands for the default range, which follows today. */
  draftRange: DateRange | null;
  /** The range whose data is shown; null until the first fetch. */
  submittedRange: DateRange | null;
  isLastYearShown: boolean;
}

const initialState: SearchState = {
  dataType: 'mean',
  draftRange: null,
  submittedRange: null,
  isLastYearShown: false,
};

const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    dataTypeChosen(state, action: PayloadAction<SearchDataType>) {
      state.dataType = action.payload;
    },
    draftRangeChanged(state, action: PayloadAction<DateRange>) {
      state.draftRange = action.payload;
    },
    searchSubmitted(state, action: PayloadAction<DateRange>) {
      state.draftRange = action.payload;
      state.submittedRange = action.payload;
    },
    lastYearToggled(state) {
      state.isLastYearShown = !state.isLastYearShown;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { dataTypeChosen, draftRangeChanged, searchSubmitted, lastYearToggled } =
  searchSlice.actions;
export const searchReducer = searchSlice.reducer;

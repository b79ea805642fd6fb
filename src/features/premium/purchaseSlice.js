import { createAction, createSlice } from '@reduxjs/toolkit';
import { userDataReset } from '../../sync/userDataSlice';

const initialState = { operation: null, outcome: null, error: null };

/** The payload is 'subscribe', 'restore' or 'verify'. */
export const operationRequested = createAction('purchase/operationRequested');

/**
 * - `operation`: the operation in progress
 * - `outcome`: why the last one ended without Premium: 'cancelled', 'pending', 'unverified',
 *   'inactive' or 'notFound'
 */
export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    operationStarted: (state, { payload: operation }) => ({ ...initialState, operation }),
    operationFinished: (state, { payload: result }) => ({ ...initialState, ...result }),
    premiumScreenOpened: ({ operation }) => ({ ...initialState, operation }),
  },
  extraReducers: (builder) => builder.addCase(userDataReset, () => initialState),
});

export const { operationStarted, operationFinished, premiumScreenOpened } = purchaseSlice.actions;
export const selectPurchaseState = purchaseSlice.selectSlice;

import type { RootState } from './types';

export const selectHousehold = (state: RootState) => state.household;
export const selectPeople = (state: RootState) => state.household.people;
export const selectAccounts = (state: RootState) => state.household.accounts;
export const selectHoldings = (state: RootState) => state.household.holdings;
export const selectViews = (state: RootState) => state.household.views;
export const selectSettings = (state: RootState) => state.settings;
export const selectPreferences = (state: RootState) => state.preferences;
export const selectToday = (state: RootState) => state.session.today;
export const selectLoadStatus = (state: RootState) => state.session.loadStatus;

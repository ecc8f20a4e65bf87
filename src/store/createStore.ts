import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { MainDatabase } from '../database/MainDatabase';
import type { Services } from '../services/Services';
import { rootReducer } from './rootReducer';
import { refreshToday } from './session/refreshToday';
import { dataErased } from './session/sessionSlice';
import type { RootState, ThunkDependencies } from './types';

export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState>();
  const dependencies: ThunkDependencies = {
    services,
    database: new MainDatabase(services.databases),
    startListening: listeners.startListening,
  };
  const reducer: typeof rootReducer = (state, action) =>
    rootReducer(dataErased.match(action) ? undefined : state, action);

  const store = configureStore({
    reducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every row of the household on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  store.dispatch(refreshToday());
  return store;
}

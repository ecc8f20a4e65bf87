import { useEffect } from 'react';
import { watchBackup } from '../store/backup/watchBackup';
import { watchBackgroundTime } from '../store/lock/lockThunks';
import { closeApp, launchApp } from '../store/session/loadApp';
import { watchToday } from '../store/session/refreshToday';
import { useAppDispatch } from './useStore';

/** Loads the data and runs the background watchers while the app is mounted. */
export function useAppRuntime(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const stopFunctions = [
      dispatch(watchToday()),
      dispatch(watchBackgroundTime()),
      dispatch(watchBackup()),
    ];
    void dispatch(launchApp());
    return () => {
      stopFunctions.forEach(stop => stop());
      void dispatch(closeApp());
    };
  }, [dispatch]);
}

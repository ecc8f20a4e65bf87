import { useCallback, useEffect, useRef } from 'react';
import { connectDrive, releaseDrive } from '../store/backup/driveAccess';
import { useAppDispatch } from './useStore';

/** Connects Drive for one screen. Unless backup is on, leaving it signs out. */
export function useDriveConnection() {
  const dispatch = useAppDispatch();
  const hasConnectedRef = useRef(false);

  const release = useCallback(() => {
    if (hasConnectedRef.current) {
      hasConnectedRef.current = false;
      void dispatch(releaseDrive());
    }
  }, [dispatch]);

  useEffect(() => release, [release]);

  function connect(): Promise<void> {
    hasConnectedRef.current = true;
    return dispatch(connectDrive());
  }

  return { connect, release };
}

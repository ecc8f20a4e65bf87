import { useState } from 'react';
import {
  applyConditions,
  readConditions,
  type Conditions,
} from '../conditions';
import type { PreviewServices } from '../services/createPreviewServices';
import { SelectControl, SwitchControl } from './controls';

const DRIVE_FAILURE_LABELS: Record<Conditions['driveFailure'], string> = {
  none: 'None',
  unavailable: 'Server error',
  revoked: 'Access revoked',
  storageFull: 'Drive is full',
  blockedByAdministrator: 'Blocked by an admin',
  notConfigured: 'No client id',
  notFound: 'File not found',
  damagedTransfer: 'Damaged transfer',
};

const AUTHENTICATION_LABELS: Record<
  Conditions['authenticationResult'],
  string
> = {
  authenticated: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  notEnrolled: 'Is not set up',
};

export function ConditionSections({ services }: { services: PreviewServices }) {
  const [conditions, setConditions] = useState(readConditions);

  function bindCondition<Name extends keyof Conditions>(name: Name) {
    return {
      value: conditions[name],
      onChange: (value: Conditions[Name]) =>
        setConditions(applyConditions(services, { [name]: value })),
    };
  }

  return (
    <>
      <section>
        <h2>Google Drive</h2>
        <SwitchControl label="Offline" {...bindCondition('isOffline')} />
        <SwitchControl label="Slow" {...bindCondition('isDriveSlow')} />
        <SwitchControl
          label="Deny access"
          {...bindCondition('isDriveAccessDenied')}
        />
        <SelectControl
          label="Failure"
          optionLabels={DRIVE_FAILURE_LABELS}
          {...bindCondition('driveFailure')}
        />
        <div className="button-grid">
          <button onClick={() => services.backupStore.revokeGrant()}>
            Revoke access
          </button>
          <button onClick={() => services.drive.clear()}>
            Delete its files
          </button>
        </div>
      </section>
      <section>
        <h2>Phone</h2>
        <SelectControl
          label="Face ID"
          optionLabels={AUTHENTICATION_LABELS}
          {...bindCondition('authenticationResult')}
        />
        <SwitchControl
          label="Database writes fail"
          {...bindCondition('isFailingWrites')}
        />
        <SwitchControl
          label="Database does not open"
          {...bindCondition('isFailingOpen')}
        />
        <SwitchControl
          label="File access fails"
          {...bindCondition('isFailingFiles')}
        />
      </section>
    </>
  );
}

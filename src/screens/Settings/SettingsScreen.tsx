import { useState } from 'react';
import { AppVersion } from '../../components/AppVersion/AppVersion';
import { RowGroup } from '../../components/Card/RowGroup';
import { CsvExportSheet } from '../../components/CsvExportSheet/CsvExportSheet';
import { Row } from '../../components/Row/Row';
import { SwitchRow } from '../../components/Row/SwitchRow';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectBackupIssue } from '../../store/backup/backupSelectors';
import { updatePreferences } from '../../store/preferences/preferenceThunks';
import { selectPreferences, selectSettings } from '../../store/selectors';
import { APPEARANCE_LABELS, AppearanceSheet } from './AppearanceSheet';
import { AppLockRow } from './AppLockRow';
import { ChangeCurrencySheet } from './ChangeCurrencySheet';
import { EraseSheet } from './EraseSheet';

const SHEETS = {
  currency: ChangeCurrencySheet,
  appearance: AppearanceSheet,
  export: CsvExportSheet,
  erase: EraseSheet,
};

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const { formatTimestamp } = useFormatters();
  const { baseCurrency, backupEnabled, lastBackupAt } =
    useAppSelector(selectSettings);
  const { appearance, areAmountsHidden } = useAppSelector(selectPreferences);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const hasBackupIssue = useAppSelector(selectBackupIssue) !== null;

  function describeBackupState(): string {
    if (!backupEnabled) {
      return 'Off';
    }
    if (hasBackupIssue) {
      return 'Not sent';
    }
    return lastBackupAt ? formatTimestamp(lastBackupAt) : 'On';
  }

  return (
    <Screen
      header={<ScreenHeader title="Settings" />}
      sheet={OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}>
      <ScreenScrollView>
        <RowGroup label="General">
          <Row
            icon="coins"
            title="Currency"
            value={baseCurrency}
            hasChevron
            onPress={() => setSheetName('currency')}
          />
          <Row
            icon="circle-half-stroke"
            title="Appearance"
            value={APPEARANCE_LABELS[appearance]}
            hasChevron
            onPress={() => setSheetName('appearance')}
          />
        </RowGroup>
        <RowGroup label="Privacy">
          <AppLockRow />
          <SwitchRow
            icon="eye-slash"
            title="Hide amounts"
            isOn={areAmountsHidden}
            onChange={isOn =>
              dispatch(updatePreferences({ areAmountsHidden: isOn }))
            }
          />
          <Row
            icon="shield-halved"
            title="How your data is kept"
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <RowGroup label="Your data">
          <Row
            icon="cloud-arrow-up"
            title="Backup"
            subtitle="Needed to move phones"
            value={describeBackupState()}
            hasChevron
            onPress={() => navigation.navigate('Backup')}
          />
          <Row
            icon="file-export"
            title="Export to CSV"
            hasChevron
            onPress={() => setSheetName('export')}
          />
          <Row
            icon="file-import"
            title="Import from CSV"
            hasChevron
            onPress={() => navigation.navigate('Import')}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="trash"
            title="Erase all data"
            titleColor="negative"
            onPress={() => setSheetName('erase')}
          />
        </RowGroup>
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}

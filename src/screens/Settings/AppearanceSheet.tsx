import { RowGroup } from '../../components/Card/RowGroup';
import { OptionRow } from '../../components/Row/OptionRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { APPEARANCES } from '../../store/preferences/preferencesSlice';
import { updatePreferences } from '../../store/preferences/preferenceThunks';
import { selectPreferences } from '../../store/selectors';

export const APPEARANCE_LABELS = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

const APPEARANCE_ICONS = {
  system: 'mobile-screen-button',
  light: 'sun',
  dark: 'moon',
} as const;

export function AppearanceSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(selectPreferences).appearance;
  return (
    <Sheet title="Appearance" onClose={onClose}>
      <RowGroup variant="plain">
        {APPEARANCES.map(appearance => (
          <OptionRow
            key={appearance}
            icon={APPEARANCE_ICONS[appearance]}
            title={APPEARANCE_LABELS[appearance]}
            isSelected={appearance === selectedAppearance}
            onPress={() => dispatch(updatePreferences({ appearance }))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

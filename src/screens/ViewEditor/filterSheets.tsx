import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { Button } from '../../components/Button/Button';
import { RowGroup } from '../../components/Card/RowGroup';
import { OptionRow } from '../../components/Row/OptionRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { ACCOUNT_TYPE_LABELS } from '../../domain/formatting/textFormatters';
import { ACCOUNT_TYPES } from '../../domain/household/entities';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/selectors';
import { MatchTotal } from './MatchTotal';
import { toggleItem, type ViewFormProps } from './viewForm';

interface FilterSheetProps extends ViewFormProps {
  onClose: () => void;
}

interface OptionSheetProps extends FilterSheetProps {
  name: 'accountIds' | 'accountTypes';
  title: string;
  /** The option that empties the filter. */
  allLabel: string;
  options: {
    value: string;
    title: string;
    subtitle?: string;
    leading: ReactNode;
  }[];
}

function OptionSheet({
  control,
  name,
  title,
  allLabel,
  options,
  onClose,
}: OptionSheetProps) {
  const { field } = useController({ control, name });
  const selectedValues: readonly string[] = field.value;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <MatchTotal control={control} />
          <Button label="Done" onPress={onClose} />
        </>
      }>
      <RowGroup variant="plain">
        <OptionRow
          role="checkbox"
          title={allLabel}
          isSelected={selectedValues.length === 0}
          onPress={() => field.onChange([])}
        />
        {options.map(({ value, ...content }) => (
          <OptionRow
            key={value}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => field.onChange(toggleItem(selectedValues, value))}
            {...content}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function AccountFilterSheet(props: FilterSheetProps) {
  const accounts = useAppSelector(selectAccounts);
  return (
    <OptionSheet
      name="accountIds"
      title="Accounts"
      allLabel="All accounts"
      options={accounts.map(({ id, name, type, institution }) => ({
        value: id,
        title: name,
        subtitle: institution ?? undefined,
        leading: <AccountTypeTile type={type} />,
      }))}
      {...props}
    />
  );
}

export function TypeFilterSheet(props: FilterSheetProps) {
  return (
    <OptionSheet
      name="accountTypes"
      title="Account types"
      allLabel="All types"
      options={ACCOUNT_TYPES.map(type => ({
        value: type,
        title: ACCOUNT_TYPE_LABELS[type].plural,
        leading: <AccountTypeTile type={type} />,
      }))}
      {...props}
    />
  );
}

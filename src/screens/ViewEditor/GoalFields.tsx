import { useController, useWatch } from 'react-hook-form';
import { DateField } from '../../components/Field/DateField';
import { FormNumberField } from '../../components/Field/formFields';
import { GoalProgress } from '../../components/GoalProgress/GoalProgress';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { calculateGoal } from '../../domain/figures/goal';
import { readNumberField } from '../../domain/forms/fieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { useMatchSummary, type ViewFormProps } from './viewForm';

export function GoalFields({ control }: ViewFormProps) {
  const { region } = useServices();
  const { formatMoney } = useFormatters();
  const today = useAppSelector(selectToday);
  const { total } = useMatchSummary(control);
  const targetText = useWatch({ control, name: 'targetAmount' });
  const { field: dateField, fieldState } = useController({
    control,
    name: 'targetDate',
    // Whether the target is required depends on the date.
    rules: { deps: 'targetAmount' },
  });
  const targetDate = dateField.value;
  const targetAmount =
    readNumberField(targetText, 'money', region).value ?? null;
  const goal = calculateGoal({ targetAmount, targetDate }, total, today);

  return (
    <>
      <SectionTitle title="Goal" />
      <FormNumberField
        control={control}
        name="targetAmount"
        label="Target"
        kind="money"
        isOptional
      />
      {goal && <GoalProgress goal={goal} />}
      <DateField
        value={targetDate}
        onChange={dateField.onChange}
        onClear={() => dateField.onChange(null)}
        error={fieldState.error?.message}
        label="Target date"
        isOptional
        allowsFuture
        minimumDate={today}
        hint={
          goal?.monthlyAmount
            ? `${formatMoney(goal.monthlyAmount)} a month gets you there.`
            : undefined
        }
      />
    </>
  );
}

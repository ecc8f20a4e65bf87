import { useWatch } from 'react-hook-form';
import {
  FormDateField,
  FormNumberField,
} from '../../components/Field/formFields';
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
  const [targetText, targetDate] = useWatch({
    control,
    name: ['targetAmount', 'targetDate'],
  });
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
      <FormDateField
        control={control}
        name="targetDate"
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

import type { ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard, useWindowDimensions } from 'react-native';
import { isRefusal, type HoldingPlan } from '../../domain/holdings/refusal';
import {
  useCommitPlan,
  type HoldingSnapshot,
} from '../../hooks/useHoldingEdit';
import { useServices } from '../../hooks/useServices';
import { createEditContext } from '../../store/createEditContext';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { EditOutcome } from './EditOutcome';

/** Below this, a fixed outcome and the keyboard leave no room for a field. */
const MIN_HEIGHT_FOR_FIXED_OUTCOME = 600;

interface HoldingEditSheetProps<Input extends FieldValues, Output> {
  title: string;
  /** Fields, which find `form` through context. */
  children: ReactNode;
  form: UseFormReturn<Input, unknown, Output>;
  snapshot: HoldingSnapshot;
  /** Undefined while a field is invalid. */
  plan: HoldingPlan | undefined;
  hasUnansweredQuestion?: boolean;
  saveLabel?: string;
  savedMessage: string;
  isDestructive?: boolean;
  deleteAction?: { label: string; onPress: () => void | Promise<void> };
  onClose: () => void;
}

/** A form over one holding that shows what saving would give, and saves it. */
export function HoldingEditSheet<Input extends FieldValues, Output>({
  title,
  children,
  form,
  snapshot,
  plan,
  hasUnansweredQuestion = false,
  saveLabel = 'Save',
  savedMessage,
  isDestructive = false,
  deleteAction,
  onClose,
}: HoldingEditSheetProps<Input, Output>) {
  const services = useServices();
  const commitPlan = useCommitPlan();
  const { height, fontScale } = useWindowDimensions();
  const { isDirty } = form.formState;
  const result = hasUnansweredQuestion
    ? undefined
    : plan?.(snapshot.household, createEditContext(services));
  const isRefused = result !== undefined && isRefusal(result);
  const isOutcomeFixed =
    isRefused || height / fontScale >= MIN_HEIGHT_FOR_FIXED_OUTCOME;
  const outcome = (
    <EditOutcome
      snapshot={snapshot}
      result={result}
      hasUnansweredQuestion={hasUnansweredQuestion}
    />
  );

  const handleSave = form.handleSubmit(async () => {
    Keyboard.dismiss();
    if (!plan || !result || isRefused) {
      return;
    }
    await commitPlan(plan, {
      message: savedMessage,
      canUndo: true,
      onCommitted: onClose,
    });
  });

  return (
    <Sheet
      title={title}
      isDirty={isDirty && !isDestructive}
      onClose={onClose}
      footer={
        <>
          {isOutcomeFixed && outcome}
          <Button
            label={saveLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={handleSave}
          />
        </>
      }>
      <FormProvider {...form}>{children}</FormProvider>
      {!isOutcomeFixed && outcome}
      {deleteAction && <Button variant="destructiveText" {...deleteAction} />}
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/formFields';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { findById } from '../../domain/household/household';
import { createViewFormSchema } from '../../domain/views/createViewFormSchema';
import { planViewDeletion, planViewSave } from '../../domain/views/viewEdits';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import {
  commitEdit,
  type CommitOptions,
  type EditPlan,
} from '../../store/household/commitEdit';
import { selectToday, selectViews } from '../../store/selectors';
import { AccountFilterSheet, TypeFilterSheet } from './filterSheets';
import { FilterFields, type FilterSheetName } from './FilterFields';
import { GoalFields } from './GoalFields';
import { MatchTotal } from './MatchTotal';

export function ViewEditorScreen({
  navigation,
  route: {
    params: { viewId },
  },
}: ScreenProps<'ViewEditor'>) {
  const dispatch = useAppDispatch();
  const { region } = useServices();
  const { formatFieldNumber } = useFormatters();
  const today = useAppSelector(selectToday);
  const view = findById(useAppSelector(selectViews), viewId);
  const savedTargetDate = view?.targetDate ?? null;
  const [filterSheet, setFilterSheet] = useState<FilterSheetName | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createViewFormSchema({ separators: region, today, savedTargetDate }),
    ),
    defaultValues: {
      name: view?.name ?? '',
      personIds: view?.personIds ?? [],
      accountIds: view?.accountIds ?? [],
      accountTypes: view?.accountTypes ?? [],
      includeJoint: view?.includeJoint ?? false,
      targetAmount: view?.targetAmount
        ? formatFieldNumber(view.targetAmount, 'money')
        : '',
      targetDate: savedTargetDate,
    },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  async function commitAndLeave(plan: EditPlan, options: CommitOptions) {
    if (await dispatch(commitEdit(plan, options))) {
      allowLeaving();
      navigation.goBack();
    }
  }

  const handleSave = handleSubmit(fields =>
    commitAndLeave(
      (household, context) =>
        planViewSave(household, { ...fields, viewId }, context),
      { message: viewId ? 'View saved' : 'View added to your dashboard' },
    ),
  );

  const { run: handleDelete } = useSingleFlight(
    () =>
      view &&
      commitAndLeave(household => planViewDeletion(household, view.id), {
        message: 'View deleted',
        canUndo: true,
      }),
  );

  function openFilterSheet(name: FilterSheetName) {
    Keyboard.dismiss();
    setFilterSheet(name);
  }

  const FilterSheet =
    filterSheet === 'accounts' ? AccountFilterSheet : TypeFilterSheet;

  return (
    <Screen
      header={
        <ScreenHeader
          title={viewId ? 'Edit view' : 'New view'}
          backButton="close"
          action={
            view && (
              <IconButton
                icon="trash-can"
                label="Delete view"
                onPress={handleDelete}
              />
            )
          }
        />
      }
      footer={
        <>
          <MatchTotal control={control} />
          <Button label="Save" onPress={handleSave} />
        </>
      }
      sheet={
        discardSheet ??
        (filterSheet && (
          <FilterSheet control={control} onClose={() => setFilterSheet(null)} />
        ))
      }>
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="For example Retirement"
          returnKeyType="done"
        />
        <FilterFields control={control} onOpenSheet={openFilterSheet} />
        <GoalFields control={control} />
      </ScreenScrollView>
    </Screen>
  );
}

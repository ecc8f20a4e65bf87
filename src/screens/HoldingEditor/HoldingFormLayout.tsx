import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';

interface HoldingFormLayoutProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Fields, which find `form` through context. */
  children: ReactNode;
  /** Shown above Save. */
  outcome?: ReactNode;
  sheet?: ReactNode;
  /** Resolves to whether the values were saved. */
  onSave: (values: Output) => Promise<boolean>;
}

export function HoldingFormLayout<Input extends FieldValues, Output>({
  title,
  form,
  children,
  outcome,
  sheet,
  onSave,
}: HoldingFormLayoutProps<Input, Output>) {
  const navigation = useNavigation();
  const { allowLeaving, discardSheet } = useDiscardGuard(
    form.formState.isDirty,
  );

  const handleSave = form.handleSubmit(async values => {
    if (await onSave(values)) {
      allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={title} backButton="close" />}
      footer={
        <>
          {outcome}
          <Button label="Save" onPress={handleSave} />
        </>
      }
      sheet={discardSheet ?? sheet}>
      <ScreenScrollView>
        <FormProvider {...form}>{children}</FormProvider>
      </ScreenScrollView>
    </Screen>
  );
}

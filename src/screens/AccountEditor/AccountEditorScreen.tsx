import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AccountTypePicker } from '../../components/AccountTypePicker/AccountTypePicker';
import { Button } from '../../components/Button/Button';
import { FormTextField } from '../../components/Field/formFields';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import {
  isAccountTypeAllowed,
  planAccountCreation,
  planAccountUpdate,
  type AccountInput,
} from '../../domain/accounts/planAccountSave';
import {
  ACCOUNT_TYPES,
  type AccountType,
} from '../../domain/household/entities';
import { findById } from '../../domain/household/household';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { commitEdit } from '../../store/household/commitEdit';
import { selectHousehold } from '../../store/selectors';
import { accountFormSchema } from './accountFormSchema';
import { DeleteAccountSheet } from './DeleteAccountSheet';

const EXAMPLE_NAMES: Record<AccountType, string> = {
  broker: 'Family brokerage',
  bank: 'Everyday account',
  pension: 'Workplace pension',
  deposit: 'Fixed deposits',
  property: 'Home',
  loan: 'Mortgage',
  other: 'Collectibles',
};

export function AccountEditorScreen({
  navigation,
  route,
}: ScreenProps<'AccountEditor'>) {
  const dispatch = useAppDispatch();
  const household = useAppSelector(selectHousehold);
  // Kept in state, because the screen is still visible after a deletion.
  const [account] = useState(
    findById(household.accounts, route.params.accountId),
  );
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: {
      name: account?.name ?? '',
      type: account?.type ?? 'broker',
      institution: account?.institution ?? '',
      note: account?.note ?? '',
    },
  });
  const typeField = useController({ control, name: 'type' }).field;
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  function returnToDashboard() {
    allowLeaving();
    navigation.popTo('Dashboard');
  }

  async function saveAccount(input: AccountInput) {
    const isSaved = await dispatch(
      commitEdit(
        (current, context) =>
          account
            ? planAccountUpdate(
                current,
                { ...input, accountId: account.id },
                context,
              )
            : planAccountCreation(current, input, context),
        { message: account && 'Account saved' },
      ),
    );
    if (isSaved) {
      returnToDashboard();
    }
  }

  function handleDeletePress() {
    Keyboard.dismiss();
    setIsDeleteSheetOpen(true);
  }

  const deleteSheet = account && isDeleteSheetOpen && (
    <DeleteAccountSheet
      account={account}
      onSaved={returnToDashboard}
      onClose={() => setIsDeleteSheetOpen(false)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={account ? 'Edit account' : 'New account'}
          backButton="close"
          action={
            account && (
              <IconButton
                icon="trash-can"
                label="Delete account"
                onPress={handleDeletePress}
              />
            )
          }
        />
      }
      footer={<Button label="Save" onPress={handleSubmit(saveAccount)} />}
      sheet={discardSheet ?? deleteSheet}>
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder={`For example ${EXAMPLE_NAMES[typeField.value]}`}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('institution')}
        />
        <AccountTypePicker
          value={typeField.value}
          allowedTypes={ACCOUNT_TYPES.filter(
            type => !account || isAccountTypeAllowed(household, account, type),
          )}
          onChange={typeField.onChange}
        />
        <FormTextField
          control={control}
          name="institution"
          label="Institution"
          isOptional
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('note')}
        />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          isOptional
          multiline
        />
      </ScreenScrollView>
    </Screen>
  );
}

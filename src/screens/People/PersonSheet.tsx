import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { Columns } from '../../components/Columns/Columns';
import { FormTextField } from '../../components/Field/formFields';
import { Sheet } from '../../components/Sheet/Sheet';
import type { Person } from '../../domain/household/entities';
import { createPersonFormSchema } from '../../domain/people/createPersonFormSchema';
import {
  getLeastUsedColor,
  planPersonSave,
} from '../../domain/people/personEdits';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { commitEdit } from '../../store/household/commitEdit';
import { selectPeople } from '../../store/selectors';
import { PERSON_COLORS } from '../../styles/theme';
import { ColorPicker } from './ColorPicker';

const PALETTE = PERSON_COLORS.map(color => color.value);

interface PersonSheetProps {
  /** Without it, the sheet adds a person. */
  person?: Person;
  onSaved: () => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function PersonSheet({
  person,
  onSaved,
  onRemove,
  onClose,
}: PersonSheetProps) {
  const dispatch = useAppDispatch();
  const people = useAppSelector(selectPeople);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPersonFormSchema(people, person)),
    defaultValues: {
      name: person?.name ?? '',
      color: person?.color ?? getLeastUsedColor(people, PALETTE),
    },
  });

  const { run: save, isPending } = useSingleFlight(
    handleSubmit(async fields => {
      const isSaved = await dispatch(
        commitEdit((household, context) =>
          planPersonSave(
            household,
            { ...fields, personId: person?.id },
            context,
          ),
        ),
      );
      if (isSaved) {
        onSaved();
      }
    }),
  );

  return (
    <Sheet
      title={person ? 'Edit person' : 'New person'}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Columns>
          {onRemove && (
            <Button label="Remove" variant="secondary" onPress={onRemove} />
          )}
          <Button label="Save" isBusy={isPending} onPress={save} />
        </Columns>
      }>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={people.length === 0 ? 'Your name' : 'Their name'}
        autoFocus={!person}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorPicker value={field.value} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}

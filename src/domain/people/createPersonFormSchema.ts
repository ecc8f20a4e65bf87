import { z } from 'zod';
import { createRequiredTextSchema } from '../forms/fieldSchemas';
import type { Person } from '../household/entities';
import { MAX_PERSON_NAME_LENGTH } from '../limits';
import { findPersonByName } from './personEdits';

/**
 * Pickers and CSV files identify an owner by name, so a new name must differ
 * from the other people's and from "Joint".
 */
export function createPersonFormSchema(
  people: readonly Person[],
  editedPerson: Person | undefined,
) {
  const otherPeople = people.filter(({ id }) => id !== editedPerson?.id);
  const isCurrentName = (name: string) => name === editedPerson?.name;

  return z.object({
    name: createRequiredTextSchema(MAX_PERSON_NAME_LENGTH, 'Enter a name.')
      .refine(
        name => isCurrentName(name) || !findPersonByName(otherPeople, name),
        'Someone already has this name. Add an initial or a nickname.',
      )
      .refine(
        name => isCurrentName(name) || name.toLowerCase() !== 'joint',
        '“Joint” is already there for what you own together.',
      ),
    color: z.string(),
  });
}

import {
  HOLDING_MODES,
  idSchema,
  personSchema,
} from '../../../domain/household/entities';
import { unescapeText } from '../../textCells';
import { inferAccountType } from '../accountTypeNames';
import { toNameKey } from '../names';
import type { TableRow } from '../readTable';
import type { Field, FieldIndexes } from './headings';
import type { SourceHolding, SourcePerson } from './source';

const JOINT_NAMES = /^(joint|both|shared|gemeinsam|-)$/i;

/** Returns the text of a row's field, or undefined when it is empty. */
export type FieldReader = (field: Field) => string | undefined;

export function createFieldReader(
  { cells }: TableRow,
  indexes: FieldIndexes,
): FieldReader {
  return field => {
    const index = indexes[field];
    const cell = index === undefined ? undefined : cells[index];
    return cell ? unescapeText(cell) : undefined;
  };
}

export function parseFlag(cell: string | undefined): boolean | undefined {
  return cell === undefined
    ? undefined
    : /^(yes|y|true|1|x|ja|wahr|oui|vrai)$/i.test(cell);
}

/** An id that is not a UUID is ignored. */
export function parseId(cell: string | undefined): string | undefined {
  return cell === undefined
    ? undefined
    : idSchema.safeParse(cell.toLowerCase()).data;
}

export function readPerson(readField: FieldReader): SourcePerson | null {
  const name = readField('owner');
  const id = parseId(readField('ownerId'));
  if (name === undefined || (!id && JOINT_NAMES.test(name))) {
    return null;
  }
  const color = personSchema.shape.color.safeParse(readField('ownerColor'));
  return { name, id, color: color.data };
}

/** A row without a holding name is named after its symbol or its account. */
export function readHoldingName(readField: FieldReader): string | undefined {
  return readField('holding') ?? readField('symbol') ?? readField('account');
}

/** Rows with the same result describe the same holding. */
export function readHoldingKey(readField: FieldReader): string {
  return toNameKey(
    parseId(readField('holdingId')) ??
      [
        readField('account'),
        readHoldingName(readField),
        readField('owner'),
      ].join('\0'),
  );
}

export function readHolding(
  readField: FieldReader,
  indexes: FieldIndexes,
  identity: Pick<SourceHolding, 'key' | 'line' | 'name'>,
): SourceHolding {
  const typeName = readField('accountType') ?? readField('type');
  const modeName = readField('mode')?.toLowerCase();
  const hasHoldingName = readField('holding') ?? readField('symbol');
  return {
    ...identity,
    id: parseId(readField('holdingId')),
    account: {
      name: hasHoldingName ? readField('account') : undefined,
      id: parseId(readField('accountId')),
      type: typeName === undefined ? undefined : inferAccountType(typeName),
    },
    owner: indexes.owner === undefined ? undefined : readPerson(readField),
    symbol: readField('symbol'),
    mode: HOLDING_MODES.find(mode => mode === modeName),
    isCashBalance: parseFlag(readField('isCashBalance')),
    archived: parseFlag(readField('archived')),
  };
}

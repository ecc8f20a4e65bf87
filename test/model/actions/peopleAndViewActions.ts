import { ACCOUNT_TYPES } from '../../../src/domain/household/entities';
import { hasMultiplePeople } from '../../../src/domain/household/household';
import { fromCents } from '../../../src/domain/numbers/money';
import {
  findPersonByName,
  planOwnerAssignment,
  planPersonSave,
} from '../../../src/domain/people/personEdits';
import { planPersonDeletion } from '../../../src/domain/people/planPersonDeletion';
import {
  planViewDeletion,
  planViewMove,
  planViewSave,
} from '../../../src/domain/views/viewEdits';
import { PERSON_COLORS } from '../../../src/styles/theme';
import { addDays } from '../naive/arithmetic';
import { allowIf, type ModelActions } from './ModelAction';

const PERSON_NAMES = ['A', 'B', 'Joint', 'Zoë', '-1'];
const MAX_PERSON_COUNT = 3;
const MAX_VIEW_COUNT = 3;

const listPeople = ({ household }) => household.people;
const listViews = ({ household }) => household.views;
const listIds = rows => rows.map(({ id }) => id);

/** Null means joint. */
export function pickOwnerId(random, people) {
  return random.pickItem([null, ...listIds(people)]);
}

function generatePersonFields({ household }, random, personName?) {
  const unusedNames = PERSON_NAMES.filter(
    name => !findPersonByName(household.people, name),
  );
  return {
    name: random.pickItem(unusedNames) ?? personName,
    color: random.pickItem(PERSON_COLORS).value,
  };
}

function generateViewFields({ household, today }, random) {
  const { people, accounts } = household;
  const targetAmount = random.getBoolean(0.7)
    ? fromCents(random.getPositiveCents() % 10_000_000n || 1n)
    : null;
  const targetDate = addDays(today, random.getInteger(0, 700));
  return {
    name: random.pickName(),
    personIds: hasMultiplePeople(people)
      ? listIds(random.pickSubset(people))
      : [],
    accountIds: random.getBoolean()
      ? listIds(random.pickSubset(accounts, 0.5))
      : [],
    accountTypes: random.getBoolean(0.3)
      ? random.pickSubset(ACCOUNT_TYPES, 0.5)
      : [],
    includeJoint: random.getBoolean(),
    targetAmount,
    targetDate: targetAmount && random.getBoolean(0.7) ? targetDate : null,
  };
}

export const PEOPLE_ACTIONS: ModelActions = {
  addPerson: {
    weight: 3,
    listTargets: device =>
      allowIf(listPeople(device).length < MAX_PERSON_COUNT),
    perform: (device, random) =>
      device.commit(planPersonSave, generatePersonFields(device, random)),
  },

  editPerson: {
    weight: 1,
    listTargets: listPeople,
    perform: (device, random, { id, name }) =>
      device.commit(planPersonSave, {
        personId: id,
        ...generatePersonFields(device, random, name),
      }),
  },

  deletePerson: {
    weight: 1.5,
    listTargets: listPeople,
    perform(device, random, person) {
      const others = listPeople(device).filter(other => other !== person);
      return device.commit(planPersonDeletion, {
        personId: person.id,
        newOwnerId: pickOwnerId(random, others),
      });
    },
  },

  assignOwners: {
    weight: 2,
    listTargets: device => allowIf(hasMultiplePeople(listPeople(device))),
    perform(device, random) {
      const { holdings, people } = device.household;
      const assignments = Object.fromEntries(
        holdings.map(({ id }) => [id, pickOwnerId(random, people)]),
      );
      return device.commit(planOwnerAssignment, assignments);
    },
  },
};

export const VIEW_ACTIONS: ModelActions = {
  addView: {
    weight: 3,
    listTargets: device => allowIf(listViews(device).length < MAX_VIEW_COUNT),
    perform: (device, random) =>
      device.commit(planViewSave, generateViewFields(device, random)),
  },

  editView: {
    weight: 2,
    listTargets: listViews,
    perform: (device, random, { id }) =>
      device.commit(planViewSave, {
        viewId: id,
        ...generateViewFields(device, random),
      }),
  },

  reorderViews: {
    weight: 1,
    listTargets: listViews,
    perform: (device, random, { id }) =>
      device.commit(planViewMove, {
        viewId: id,
        toIndex: random.getInteger(0, listViews(device).length - 1),
      }),
  },

  deleteView: {
    weight: 1,
    listTargets: listViews,
    perform: (device, _, { id }) => device.commit(planViewDeletion, id),
  },
};

import { useWatch, type Control } from 'react-hook-form';
import { filterByView } from '../../domain/figures/holdingFigures';
import { calculateSummary, type Summary } from '../../domain/figures/summary';
import type { ViewFormValues } from '../../domain/views/createViewFormSchema';
import type { ViewFields } from '../../domain/views/viewEdits';
import { useAppSelector } from '../../hooks/useStore';
import { selectAllHoldingFigures } from '../../store/figures/figureSelectors';

export interface ViewFormProps {
  control: Control<ViewFormValues, unknown, ViewFields>;
}

/** Returns the figures that the unsaved filters match. */
export function useMatchSummary(control: ViewFormProps['control']): Summary {
  const holdings = useAppSelector(selectAllHoldingFigures);
  const [personIds, accountIds, accountTypes, includeJoint] = useWatch({
    control,
    name: ['personIds', 'accountIds', 'accountTypes', 'includeJoint'],
  });
  return calculateSummary(
    filterByView(holdings, {
      personIds,
      accountIds,
      accountTypes,
      includeJoint,
    }),
  );
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

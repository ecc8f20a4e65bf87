import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { RowGroup } from '../../components/Card/RowGroup';
import { listGrowthByYear } from '../../domain/returns/growth';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectScopeHoldings,
  type Scope,
} from '../../store/figures/figureSelectors';
import { selectToday } from '../../store/selectors';
import { SectionHeading } from './SectionHeading';
import { YearGrowthRow } from './YearGrowthRow';

const COLLAPSED_YEAR_COUNT = 6;

export function YearGrowthSection({ scope }: { scope: Scope }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const today = useAppSelector(selectToday);
  // The costliest section starts off screen, so it renders in the background.
  const holdings = useDeferredValue(
    useAppSelector(state => selectScopeHoldings(state, scope)),
    [],
  );
  const years = useMemo(
    () => listGrowthByYear(holdings, today),
    [holdings, today],
  );
  if (years.length === 0) {
    return null;
  }
  const visibleYears = isExpanded
    ? years
    : years.slice(0, COLLAPSED_YEAR_COUNT);

  return (
    <View>
      <SectionHeading
        title="Growth by year"
        explanation="What your investments earned or lost in each calendar year, with the return for each full year."
      />
      <RowGroup>
        {visibleYears.map((growth, index) => (
          <YearGrowthRow
            key={growth.year}
            growth={growth}
            holdings={holdings}
            isCurrentYear={index === 0}
          />
        ))}
        {years.length > COLLAPSED_YEAR_COUNT && (
          <Button
            variant="text"
            label={
              isExpanded ? 'Show fewer years' : `Show all ${years.length} years`
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </View>
  );
}

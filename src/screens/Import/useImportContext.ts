import { useMemo } from 'react';
import type { ImportContext } from '../../csv/import/importPreview';
import { getLocaleTag } from '../../domain/regionSettings';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { createEditContext } from '../../store/createEditContext';
import { selectHousehold, selectToday } from '../../store/selectors';
import { PERSON_COLORS } from '../../styles/theme';

export function useImportContext(): ImportContext {
  const services = useServices();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  return useMemo(
    () => ({
      ...createEditContext(services),
      today,
      household,
      localeTag: getLocaleTag(services.region),
      personColors: PERSON_COLORS.map(({ value }) => value),
    }),
    [services, household, today],
  );
}

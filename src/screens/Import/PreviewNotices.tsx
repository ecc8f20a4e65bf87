import { Notice } from '../../components/Notice/Notice';
import type { ImportPreview } from '../../csv/import/importPreview';
import { listOtherCurrencies } from '../../csv/import/listOtherCurrencies';
import {
  formatCount,
  formatList,
} from '../../domain/formatting/textFormatters';
import { isChangeSetEmpty } from '../../domain/household/changeSet';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/selectors';
import { formatShortList } from './formatShortList';
import { TotalMismatchNotice } from './TotalMismatchNotice';

interface PreviewNoticesProps {
  preview: ImportPreview;
}

export function PreviewNotices({
  preview: { file, plan },
}: PreviewNoticesProps) {
  const { baseCurrency } = useAppSelector(selectSettings);
  const { summary, changes, holdings } = plan;
  const replaced = [
    { count: summary.replacedValuationCount, noun: 'stored value' },
    { count: summary.replacedCashFlowCount, noun: 'stored contribution' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
  const currencies = listOtherCurrencies(file.source.currencies, baseCurrency);
  const newPeople = (changes.saved?.people ?? []).map(({ name }) => name);
  const skippedColumns = [...file.source.skippedColumns];
  const asksPaidIn = holdings.some(
    ({ choice, target, paidInQuestion, valuationCount }) =>
      choice.isIncluded &&
      target.isNew &&
      paidInQuestion &&
      valuationCount > 1 &&
      choice.totalPaidIn === undefined,
  );

  return (
    <>
      {isChangeSetEmpty(changes) && summary.valuationCount > 0 && (
        <Notice
          tone="positive"
          title="Nothing new to import"
          message="These values are already on this phone."
        />
      )}
      {plan.totalMismatch && (
        <TotalMismatchNotice mismatch={plan.totalMismatch} />
      )}
      {replaced.length > 0 && (
        <Notice
          title={`${formatList(replaced)} will be replaced`}
          message="Where the file differs from this phone, the file wins."
        />
      )}
      {currencies.length > 0 && (
        <Notice
          title={`The file has amounts in ${formatShortList(currencies)}`}
          message={`They are imported as ${baseCurrency}, without conversion.`}
        />
      )}
      {asksPaidIn && (
        <Notice
          tone="neutral"
          icon="piggy-bank"
          title="Did you pay in over time?"
          message="Tap an investment and enter “Paid in so far”, so that your savings do not show as gain."
        />
      )}
      {newPeople.length > 0 && (
        <Notice
          tone="neutral"
          icon="user-plus"
          message={`${formatShortList(newPeople)} will be added to People.`}
        />
      )}
      {skippedColumns.length > 0 && (
        <Notice
          tone="neutral"
          icon="table-columns"
          message={`Columns not imported: ${formatShortList(skippedColumns)}.`}
        />
      )}
    </>
  );
}

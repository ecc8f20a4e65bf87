import { Notice } from '../../components/Notice/Notice';
import type { TotalMismatch } from '../../csv/import/plan/findTotalMismatch';
import { useFormatters } from '../../hooks/useFormatters';
import { formatShortList } from './formatShortList';

interface TotalMismatchNoticeProps {
  mismatch: TotalMismatch;
}

export function TotalMismatchNotice({ mismatch }: TotalMismatchNoticeProps) {
  const { formatDate, formatMoney } = useFormatters();
  const { totalName, date, statedTotal, includedTotal, outdatedNames } =
    mismatch;
  const advice =
    outdatedNames.length > 0
      ? `An earlier value still counts for ${formatShortList(outdatedNames)}. If it has ended, close it after importing.`
      : 'Check that each loan shows as a loan, and leave out anything that is not a holding.';
  return (
    <Notice
      title={`The holdings do not add up to “${totalName}”`}
      message={`On ${formatDate(date)} the file says ${formatMoney(statedTotal)}, and they give ${formatMoney(includedTotal)}. ${advice}`}
    />
  );
}

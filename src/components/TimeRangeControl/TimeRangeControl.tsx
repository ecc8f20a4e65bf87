import { TIME_RANGES, type TimeRange } from '../../domain/figures/timeRange';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectTimeRange } from '../../store/figures/figureSelectors';
import { updatePreferences } from '../../store/preferences/preferenceThunks';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';

const SPOKEN_LABELS: Record<TimeRange, string> = {
  '6M': '6 months',
  '1Y': '1 year',
  '3Y': '3 years',
  '5Y': '5 years',
  All: 'All time',
};

const OPTIONS = TIME_RANGES.map(value => ({
  value,
  label: value,
  accessibilityLabel: SPOKEN_LABELS[value],
}));

/** Edits the remembered period that every chart and Returns share. */
export function TimeRangeControl() {
  const dispatch = useAppDispatch();
  const period = useAppSelector(selectTimeRange);
  return (
    <SegmentedControl
      label="Period"
      options={OPTIONS}
      value={period}
      onChange={value => dispatch(updatePreferences({ period: value }))}
    />
  );
}

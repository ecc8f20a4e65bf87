import { FlatList } from 'react-native';
import { RowGroup } from '../../components/Card/RowGroup';
import { IconTile } from '../../components/IconTile/IconTile';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { describeRowProblem } from '../../csv/import/describeProblems';
import type { RowProblem } from '../../csv/import/importProblems';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_INLINE_COUNT = 3;
const TITLE = 'Cannot be imported';

interface ProblemRowProps {
  problem: RowProblem;
}

function ProblemRow({ problem }: ProblemRowProps) {
  const { areAmountsHidden } = useFormatters();
  const { line, holdingName } = problem;
  return (
    <Row
      leading={
        <IconTile icon="triangle-exclamation" tone="warning" size={32} />
      }
      title={holdingName ? `Line ${line} · ${holdingName}` : `Line ${line}`}
      subtitle={describeRowProblem(problem, areAmountsHidden)}
    />
  );
}

interface ProblemsCardProps {
  problems: readonly RowProblem[];
  onShowAll: () => void;
}

export function ProblemsCard({ problems, onShowAll }: ProblemsCardProps) {
  const { formatInteger } = useFormatters();
  if (problems.length === 0) {
    return null;
  }
  const countText = formatInteger(problems.length);
  return (
    <RowGroup label={TITLE} labelValue={countText}>
      {problems.slice(0, MAX_INLINE_COUNT).map((problem, index) => (
        <ProblemRow key={index} problem={problem} />
      ))}
      {problems.length > MAX_INLINE_COUNT && (
        <Row title={`Show all ${countText}`} hasChevron onPress={onShowAll} />
      )}
    </RowGroup>
  );
}

interface ProblemsSheetProps {
  problems: readonly RowProblem[];
  onClose: () => void;
}

export function ProblemsSheet({ problems, onClose }: ProblemsSheetProps) {
  return (
    <Sheet title={TITLE} hasOwnList onClose={onClose}>
      <FlatList
        data={problems}
        renderItem={({ item }) => <ProblemRow problem={item} />}
      />
    </Sheet>
  );
}

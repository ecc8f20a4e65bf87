import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { RowGroup } from '../../components/Card/RowGroup';
import { OptionRow } from '../../components/Row/OptionRow';
import type { DateOrder } from '../../csv/import/cells/dateCells';
import { getOtherMark } from '../../csv/import/cells/numberCells';
import type { NumberQuestion } from '../../csv/import/detectNumberFormats';
import type { FormatAnswers } from '../../csv/import/parseRecord';
import type { ImportFile } from '../../csv/import/readImportFile';
import { useFormatters } from '../../hooks/useFormatters';
import { formatShortList } from './formatShortList';
import { useStyles } from './styles';

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface QuestionCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

function QuestionCard({ title, message, children }: QuestionCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.question}>
      <AppText role="heading" variant="button">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      <RowGroup variant="plain">{children}</RowGroup>
    </Card>
  );
}

interface FormatQuestionsProps {
  file: ImportFile;
  answers: FormatAnswers;
  onChange: (answers: FormatAnswers) => void;
}

/** Asks about the dates and numbers that the whole file leaves ambiguous. */
export function FormatQuestions({
  file: { dateFormat, numberFormats },
  answers,
  onChange,
}: FormatQuestionsProps) {
  const { formatDate } = useFormatters();

  function renderNumberQuestion(question: NumberQuestion) {
    const { key, mark, columnNames, defaultDecimalMark } = question;
    const selectedMark = answers.decimalMarks?.[key] ?? defaultDecimalMark;
    const markName = mark === '.' ? 'point' : 'comma';
    const options = [
      {
        decimalMark: getOtherMark(mark),
        title: 'Over a thousand',
        subtitle: `The ${markName} groups thousands`,
      },
      {
        decimalMark: mark,
        title: 'A little over one',
        subtitle: `The ${markName} starts the decimals`,
      },
    ];
    return (
      <QuestionCard
        key={key}
        title={`How much is 1${mark}234?`}
        message={`Numbers like this in ${formatShortList(columnNames)} can be read two ways.`}>
        {options.map(({ decimalMark, ...texts }) => (
          <OptionRow
            key={decimalMark}
            {...texts}
            isSelected={decimalMark === selectedMark}
            onPress={() =>
              onChange({
                ...answers,
                decimalMarks: { ...answers.decimalMarks, [key]: decimalMark },
              })
            }
          />
        ))}
      </QuestionCard>
    );
  }

  return (
    <>
      {dateFormat.question && (
        <QuestionCard
          title={`Which date is ${dateFormat.question.text}?`}
          message="Your answer applies to every date in the file.">
          {dateFormat.question.options.map(({ order, date }) => (
            <OptionRow
              key={order}
              title={formatDate(date)}
              subtitle={ORDER_LABELS[order]}
              isSelected={order === (answers.dateOrder ?? dateFormat.order)}
              onPress={() => onChange({ ...answers, dateOrder: order })}
            />
          ))}
        </QuestionCard>
      )}
      {numberFormats.questions.map(renderNumberQuestion)}
    </>
  );
}

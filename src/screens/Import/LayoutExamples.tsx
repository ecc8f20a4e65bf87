import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { GroupLabel } from '../../components/Card/GroupLabel';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { useStyles } from './styles';

const EXAMPLES = {
  down: {
    description: 'A row for each date, and a column for each holding.',
    rows: [
      ['Date', 'Pension', 'Savings'],
      ['Oct 2026', '10150', '2700'],
      ['Nov 2026', '10400', '2650'],
    ],
  },
  across: {
    description: 'A row for each holding, and a column for each date.',
    rows: [
      ['Holding', 'Oct 2026', 'Nov 2026'],
      ['Pension', '10150', '10400'],
      ['Savings', '2700', '2650'],
    ],
  },
  list: {
    description:
      'A row for each value, as in a Kinworth export. It can also have Account, Owner, Units, Price and Contribution columns.',
    rows: [
      ['Date', 'Holding', 'Value'],
      ['Nov 2026', 'Pension', '10400'],
      ['Nov 2026', 'Savings', '2650'],
    ],
  },
};

const OPTIONS = [
  { value: 'down', label: 'Down', accessibilityLabel: 'Dates down' },
  { value: 'across', label: 'Across', accessibilityLabel: 'Dates across' },
  { value: 'list', label: 'List' },
] as const;

/** A small spreadsheet for each layout that import reads. */
export function LayoutExamples() {
  const styles = useStyles();
  const [layout, setLayout] = useState<keyof typeof EXAMPLES>('down');
  const { description, rows } = EXAMPLES[layout];
  return (
    <View>
      <GroupLabel label="Any of these layouts works" />
      <Card>
        <SegmentedControl
          label="Layout"
          options={OPTIONS}
          value={layout}
          onChange={setLayout}
        />
        <View aria-hidden style={styles.table}>
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              style={rowIndex === 0 ? styles.headingRow : styles.tableRow}>
              {cells.map((cell, index) => (
                <AppText
                  key={index}
                  variant={rowIndex === 0 ? 'label' : 'body'}
                  color={rowIndex === 0 ? 'positive' : 'text'}
                  align={index === 0 ? 'left' : 'right'}
                  maxFontSizeMultiplier={1.2}
                  style={styles.tableCell}>
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {description} Titles, totals and blank cells are fine.
        </AppText>
      </Card>
    </View>
  );
}

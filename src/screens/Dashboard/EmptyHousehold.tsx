import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { RowGroup } from '../../components/Card/RowGroup';
import { IconTile } from '../../components/IconTile/IconTile';
import { Row } from '../../components/Row/Row';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { SPACING } from '../../styles/tokens';

const EXAMPLE_TYPES = ['broker', 'bank', 'pension', 'property'] as const;

export function EmptyHousehold() {
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <StatusMessage
          title="Add your first account"
          message="A broker, a pension, your home. Enter what it is worth and update it when you like."
          illustration={
            <View style={styles.tiles}>
              {EXAMPLE_TYPES.map(type => (
                <AccountTypeTile key={type} type={type} />
              ))}
            </View>
          }>
          <Button
            label="Add account"
            icon="plus"
            onPress={() => navigation.navigate('AccountEditor', {})}
          />
        </StatusMessage>
      </Card>
      <RowGroup>
        <Row
          leading={<IconTile icon="cloud-arrow-down" />}
          title="Restore a backup"
          subtitle="Moving from another phone"
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
        <Row
          leading={<IconTile icon="file-import" />}
          title="Import a spreadsheet"
          subtitle="Bring your history in from CSV"
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md },
});

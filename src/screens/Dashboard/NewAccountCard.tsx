import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { FIRST_HOLDING_HINTS } from '../../domain/accounts/firstHoldingHints';
import type { Account } from '../../domain/household/entities';
import { SPACING } from '../../styles/tokens';

export function NewAccountCard({ account }: { account: Account }) {
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.row}>
        <AccountTypeTile type={account.type} size={48} />
        <View style={styles.texts}>
          <AppText role="heading" variant="button">
            {`${account.name} is ready`}
          </AppText>
          <AppText color="textSecondary">
            {FIRST_HOLDING_HINTS[account.type]}
          </AppText>
        </View>
      </View>
      <Button
        label="Add its first holding"
        icon="plus"
        onPress={() =>
          navigation.navigate('HoldingEditor', { accountId: account.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});

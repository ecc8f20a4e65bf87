import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/Card/RowGroup';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { ACCOUNT_TYPE_LABELS } from '../../domain/formatting/textFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccountGroups } from '../../store/figures/figureSelectors';
import { AccountRow } from './AccountRow';

/** Renders nothing for a view without accounts. */
export function AccountList({ viewId }: { viewId: string | undefined }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const groups = useAppSelector(state =>
    selectAccountGroups(state, { viewId }),
  );
  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Accounts"
        action={{
          label: 'Add',
          accessibilityLabel: 'Add account',
          icon: 'plus',
          onPress: () => navigation.navigate('AccountEditor', {}),
        }}
      />
      {groups.map(({ type, total, accounts }) => (
        <RowGroup
          key={type}
          label={ACCOUNT_TYPE_LABELS[type].plural}
          labelValue={formatMoney(total)}>
          {accounts.map(summary => (
            <AccountRow
              key={summary.account.id}
              summary={summary}
              viewId={viewId}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

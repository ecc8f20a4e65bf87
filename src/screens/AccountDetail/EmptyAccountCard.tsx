import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { FIRST_HOLDING_HINTS } from '../../domain/accounts/firstHoldingHints';
import type { AccountType } from '../../domain/household/entities';

interface EmptyAccountCardProps {
  accountType: AccountType;
  hasClosedHoldings: boolean;
  onAddHolding: () => void;
}

export function EmptyAccountCard({
  accountType,
  hasClosedHoldings,
  onAddHolding,
}: EmptyAccountCardProps) {
  return (
    <Card>
      <StatusMessage
        title={hasClosedHoldings ? 'No open holdings' : 'No holdings yet'}
        message={FIRST_HOLDING_HINTS[accountType]}
        illustration={<AccountTypeTile type={accountType} size={56} />}>
        <Button label="Add holding" icon="plus" onPress={onAddHolding} />
      </StatusMessage>
    </Card>
  );
}

import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { IconTile } from '../../components/IconTile/IconTile';
import { JOINT_OWNER } from '../../components/Owner/useOwner';
import { Row } from '../../components/Row/Row';
import type { HoldingPlan } from '../../csv/import/plan/planHoldingImport';
import { calculateSummary } from '../../domain/figures/summary';
import {
  ACCOUNT_TYPE_LABELS,
  formatCount,
} from '../../domain/formatting/textFormatters';
import type { Person } from '../../domain/household/entities';
import { findById, hasMultiplePeople } from '../../domain/household/household';
import { useFormatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';

interface HoldingPlanRowProps {
  plan: HoldingPlan;
  /** Stored people, and those that the import adds. */
  people: readonly Person[];
  onPress: () => void;
}

function describeTarget(
  { parsed, target, valuationCount }: HoldingPlan,
  people: readonly Person[],
): string {
  const { holding, account, isNew } = target;
  const owner = findById(people, holding.ownerPersonId) ?? JOINT_OWNER;
  const typeLabel = ACCOUNT_TYPE_LABELS[account.type].singular;
  const isNameRedundant = [parsed.source.name, typeLabel].includes(
    account.name,
  );
  const accountParts = [
    isNameRedundant ? `${typeLabel} account` : account.name,
    isNew && !isNameRedundant && typeLabel,
    hasMultiplePeople(people) && owner.name,
  ];
  const matchText =
    holding.name === parsed.source.name ? 'Matched' : `Adds to ${holding.name}`;
  const statusParts = [
    isNew ? 'New' : matchText,
    holding.archived && 'Closed',
    formatCount(valuationCount, 'value'),
  ];
  return [accountParts, statusParts]
    .map(parts => parts.filter(Boolean).join(' · '))
    .join('\n');
}

export function HoldingPlanRow({ plan, people, onPress }: HoldingPlanRowProps) {
  const { formatMoney, formatSignedMoney } = useFormatters();
  const { name } = plan.parsed.source;
  if (!plan.choice.isIncluded) {
    return (
      <Row
        leading={<IconTile icon="ban" />}
        title={name}
        titleColor="textSecondary"
        value="Left out"
        onPress={onPress}
      />
    );
  }
  const { total, gain, hasInvestments } = calculateSummary([plan.figures]);
  const gainText = `${formatSignedMoney(gain)} ${gain < 0n ? 'loss' : 'gain'}`;
  return (
    <Row
      leading={<AccountTypeTile type={plan.target.account.type} />}
      title={name}
      subtitle={describeTarget(plan, people)}
      amount={formatMoney(total)}
      detail={hasInvestments ? gainText : undefined}
      detailColor={getSignColor(gain)}
      onPress={onPress}
    />
  );
}

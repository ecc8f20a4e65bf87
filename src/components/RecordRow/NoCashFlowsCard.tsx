import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';

export function NoCashFlowsCard() {
  return (
    <Card>
      <AppText color="textSecondary">
        Nothing is recorded as paid in, so the whole value counts as gain. Add a
        contribution to change that.
      </AppText>
    </Card>
  );
}

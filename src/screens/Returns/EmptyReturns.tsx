import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';

interface EmptyReturnsProps {
  /** Undefined for Everything. */
  viewId: string | undefined;
}

export function EmptyReturns({ viewId }: EmptyReturnsProps) {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <Card>
        {viewId === undefined ? (
          <StatusMessage
            icon="chart-pie"
            title="No returns yet"
            message="Add a holding to an account. You will then see here how much you paid in and how much it grew.">
            <Button label="Go to your accounts" onPress={navigation.goBack} />
          </StatusMessage>
        ) : (
          <StatusMessage
            icon="filter"
            title="No holdings in this view"
            message="Change its filters to see returns and allocation.">
            <Button
              label="Edit view"
              onPress={() => navigation.navigate('ViewEditor', { viewId })}
            />
          </StatusMessage>
        )}
      </Card>
    </ScreenScrollView>
  );
}

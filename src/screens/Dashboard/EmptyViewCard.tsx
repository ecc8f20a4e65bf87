import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';

export function EmptyViewCard({ viewId }: { viewId: string }) {
  const navigation = useNavigation();
  return (
    <Card>
      <StatusMessage
        icon="filter"
        title="Nothing in this view yet"
        message="No holding matches its filters. Change them, or add a holding that fits.">
        <Button
          label="Edit view"
          variant="secondary"
          onPress={() => navigation.navigate('ViewEditor', { viewId })}
        />
      </StatusMessage>
    </Card>
  );
}

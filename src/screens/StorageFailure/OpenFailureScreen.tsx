import { Button } from '../../components/Button/Button';
import { MessagePage } from '../../components/MessagePage/MessagePage';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectLoadStatus } from '../../store/selectors';
import { loadApp } from '../../store/session/loadApp';

const NEWER_SCHEMA_TEXTS = {
  title: 'Update Kinworth to open your data',
  message:
    'Your data was saved by a newer version of the app, and has not been changed. If you restore a backup instead, this data is set aside, not deleted.',
};

const UNREADABLE_TEXTS = {
  title: 'Your data could not be opened',
  message:
    'The phone’s storage may be full, or the file may be damaged. It has not been changed. If you restore a backup, the file is set aside, not deleted.',
};

export function OpenFailureScreen({ navigation }: ScreenProps<'OpenFailure'>) {
  const dispatch = useAppDispatch();
  const isNewerSchema = useAppSelector(selectLoadStatus) === 'newerSchema';
  return (
    <MessagePage
      actions={
        <>
          <Button
            label="Retry"
            icon="rotate-right"
            onPress={() => dispatch(loadApp())}
          />
          <Button
            label="Restore a backup"
            variant="secondary"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }>
      <StatusMessage
        icon="database"
        tone="warning"
        {...(isNewerSchema ? NEWER_SCHEMA_TEXTS : UNREADABLE_TEXTS)}
      />
    </MessagePage>
  );
}

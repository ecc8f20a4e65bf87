import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RestoreTask } from './restoreSteps';
import { StepPage } from './StepPage';

export function ProgressStep({ task }: { task: RestoreTask }) {
  const { title, fraction, isCancellable } = task;
  useAnnouncement(title);
  return (
    <StepPage isCentered canGoBack={isCancellable}>
      <StatusMessage
        icon="clock-rotate-left"
        tone="positive"
        title={title}
        message={
          isCancellable
            ? 'Nothing on this phone changes yet.'
            : 'Keep Kinworth open until it has finished.'
        }>
        <ProgressBar label={title} fraction={fraction} />
      </StatusMessage>
    </StepPage>
  );
}

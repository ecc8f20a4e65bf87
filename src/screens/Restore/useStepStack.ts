import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ProgressListener } from '../../services/progress';
import { toBackupFailure } from '../../store/backup/backupFailure';
import type { RestoreStep, RestoreTask } from './restoreSteps';

/**
 * The steps of one screen. Going back, by button or gesture, cancels the running
 * task or returns to the previous step, and leaves the screen only from the first.
 */
export function useStepStack(initialSteps: readonly RestoreStep[]) {
  const [steps, setSteps] = useState(initialSteps);
  const [task, setTask] = useState<RestoreTask | null>(null);
  const runningTaskRef = useRef<RestoreTask | null>(null);

  function changeTask(nextTask: RestoreTask | null) {
    runningTaskRef.current = nextTask;
    setTask(nextTask);
  }

  function pushStep(step: RestoreStep) {
    // A finished restore has no step to return to.
    setSteps(current => (step.name === 'done' ? [step] : [...current, step]));
  }

  function popStep() {
    setSteps(current => current.slice(0, -1));
  }

  /** Has no effect once the user has left `step`. */
  function replaceStep(step: RestoreStep, nextStep: RestoreStep) {
    setSteps(current => current.map(row => (row === step ? nextStep : row)));
  }

  /** Shows progress, then the step that `run` returns, or its failure. */
  async function runTask(
    newTask: RestoreTask,
    run: (onProgress: ProgressListener) => Promise<RestoreStep | null>,
  ): Promise<void> {
    if (runningTaskRef.current) {
      return;
    }
    changeTask(newTask);
    const isRunning = () => runningTaskRef.current === newTask;
    const step = await run(fraction => {
      if (isRunning()) {
        setTask({ ...newTask, fraction });
      }
    }).catch((error): RestoreStep => ({
      name: 'failure',
      failure: toBackupFailure(error),
      retry() {
        popStep();
        void runTask({ ...newTask }, run);
      },
    }));
    if (isRunning()) {
      changeTask(null);
      if (step) {
        pushStep(step);
      }
    }
  }

  const stepCount = steps.length + (task ? 1 : 0);
  usePreventRemove(stepCount > 1, () => {
    if (!task) {
      popStep();
    } else if (task.isCancellable) {
      changeTask(null);
    }
  });

  return { step: steps.at(-1), task, replaceStep, runTask };
}

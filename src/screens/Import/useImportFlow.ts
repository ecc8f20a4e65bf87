import { useState } from 'react';
import {
  createImportPreview,
  reviseImportPreview,
  type ImportDecisions,
  type ImportPreview,
} from '../../csv/import/importPreview';
import { ImportFileError } from '../../csv/import/importProblems';
import { formatCount } from '../../domain/formatting/textFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { commitEdit } from '../../store/household/commitEdit';
import { toastDismissed } from '../../store/toast/toastSlice';
import { useImportContext } from './useImportContext';

export interface PreviewStep {
  readonly name: 'preview';
  readonly preview: ImportPreview;
  /** The user's latest decisions, while `preview` is being planned for them. */
  readonly pendingDecisions?: ImportDecisions;
  readonly isEdited?: boolean;
}

type ImportStep =
  | { readonly name: 'start' }
  | { readonly name: 'refused'; readonly error: ImportFileError }
  | {
      readonly name: 'reading' | 'saving';
      readonly fileName: string;
      readonly progress: number;
    }
  | PreviewStep;

/** The steps from choosing a file to saving it. */
export function useImportFlow() {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const context = useImportContext();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  async function chooseFile(): Promise<void> {
    // An earlier edit's Undo would change the household under the preview.
    dispatch(toastDismissed());
    try {
      const file = await files.pickFile();
      if (file) {
        const showProgress = (progress: number) =>
          setStep({ name: 'reading', fileName: file.fileName, progress });
        showProgress(0);
        const preview = await createImportPreview(file, context, showProgress);
        setStep({ name: 'preview', preview });
      }
    } catch (error) {
      setStep({
        name: 'refused',
        error:
          error instanceof ImportFileError
            ? error
            : new ImportFileError('unreadable'),
      });
    }
  }

  async function revise(
    preview: ImportPreview,
    pendingDecisions: ImportDecisions,
  ): Promise<void> {
    setStep({ name: 'preview', preview, pendingDecisions, isEdited: true });
    const revised = await reviseImportPreview(
      preview,
      pendingDecisions,
      context,
    );
    setStep(current =>
      current.name === 'preview' &&
      current.pendingDecisions === pendingDecisions
        ? { name: 'preview', preview: revised, isEdited: true }
        : current,
    );
  }

  /** Resolves to whether the import was saved. A failure keeps the preview. */
  async function save(previewStep: PreviewStep): Promise<boolean> {
    const { file, plan } = previewStep.preview;
    const showProgress = (progress: number) =>
      setStep({ name: 'saving', fileName: file.fileName, progress });
    showProgress(0);
    const isSaved = await dispatch(
      commitEdit(() => plan.changes, {
        message: `Imported ${formatCount(plan.summary.holdingCount, 'holding')}`,
        canUndo: true,
        isDestructive: true,
        onProgress: showProgress,
      }),
    );
    if (!isSaved) {
      setStep(previewStep);
    }
    return isSaved;
  }

  return { step, chooseFile, revise, save };
}

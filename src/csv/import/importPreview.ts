import type { EditContext } from '../../domain/household/changeSet';
import type { AccountType } from '../../domain/household/entities';
import type { Household } from '../../domain/household/household';
import type { PickedFile } from '../../services/FileExchange';
import { scaleProgress, type ProgressListener } from '../../services/progress';
import {
  parseImportFile,
  type ParsedFile,
  type ParsedHolding,
} from './parseImportFile';
import type { FormatAnswers } from './parseRecord';
import type { HoldingChoice, ImportMapping } from './plan/importMapping';
import { planHoldingImport, type HoldingPlan } from './plan/planHoldingImport';
import { planImport, type ImportPlan } from './plan/planImport';
import { proposeMapping } from './plan/proposeMapping';
import { readImportFile, type ImportFile } from './readImportFile';

export interface ImportContext extends EditContext {
  readonly household: Household;
  readonly localeTag: string;
  readonly personColors: readonly string[];
}

/** What the user has decided, or the defaults. */
export interface ImportDecisions {
  readonly answers: FormatAnswers;
  readonly mapping: ImportMapping;
}

/** Everything that is known about a file before anything is written. */
export interface ImportPreview extends ImportDecisions {
  readonly file: ImportFile;
  readonly parsedFile: ParsedFile;
  readonly plan: ImportPlan;
}

/** Rejects with an `ImportFileError` when the file is refused. */
export async function createImportPreview(
  pickedFile: PickedFile,
  context: ImportContext,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const { household, today, localeTag, personColors } = context;
  const answers = {};
  const file = await readImportFile(pickedFile, {
    today,
    localeTag,
    onProgress: scaleProgress(onProgress, 0, 0.6),
  });
  const parsedFile = await parseImportFile(
    { file, answers, today },
    scaleProgress(onProgress, 0.6, 0.8),
  );
  const mapping = await proposeMapping(
    parsedFile,
    household,
    personColors,
    context,
  );
  const plan = await planImport(
    parsedFile,
    mapping,
    household,
    context,
    scaleProgress(onProgress, 0.8, 1),
  );
  return { file, answers, parsedFile, mapping, plan };
}

export async function reviseImportPreview(
  preview: ImportPreview,
  { answers, mapping }: ImportDecisions,
  context: ImportContext,
): Promise<ImportPreview> {
  const { file } = preview;
  const parsedFile =
    answers === preview.answers
      ? preview.parsedFile
      : await parseImportFile({ file, answers, today: context.today });
  const plan = await planImport(
    parsedFile,
    mapping,
    context.household,
    context,
  );
  return { file, answers, parsedFile, mapping, plan };
}

/** One holding's choice, with the type of its account if that is new. */
export interface HoldingDraft {
  readonly choice: HoldingChoice;
  readonly accountType: AccountType | undefined;
}

export function applyHoldingDraft(
  mapping: ImportMapping,
  { source }: ParsedHolding,
  { choice, accountType }: HoldingDraft,
): ImportMapping {
  const choices = new Map(mapping.choices).set(source.key, choice);
  const newAccounts = new Map(mapping.newAccounts);
  const account = newAccounts.get(choice.accountId);
  if (account && accountType) {
    newAccounts.set(account.id, { ...account, type: accountType });
  }
  return { ...mapping, choices, newAccounts };
}

/** Plans one holding at once, to show what a draft would give. */
export function previewHoldingDraft(
  { mapping, parsedFile }: ImportPreview,
  parsed: ParsedHolding,
  draft: HoldingDraft,
  context: ImportContext,
): HoldingPlan {
  const { newAccounts } = applyHoldingDraft(mapping, parsed, draft);
  return planHoldingImport(parsed, draft.choice, newAccounts, {
    ...context,
    listsAllCashFlows: parsedFile.listsAllCashFlows,
    allocateId: id => id ?? context.generateId(),
  });
}

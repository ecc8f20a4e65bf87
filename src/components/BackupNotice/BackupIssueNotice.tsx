import type { ReactNode } from 'react';
import { toCalendarDate } from '../../domain/dates/calendarDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { BackupIssue } from '../../store/backup/backupSelectors';
import { selectSettings } from '../../store/selectors';
import { Notice } from '../Notice/Notice';
import { FAILURE_TEXTS, type FailureText } from './failureTexts';

function describeRetry(message: string): FailureText {
  return { title: 'Backup not sent – will retry', message };
}

function describeIssue(issue: BackupIssue, unsentSince: string): FailureText {
  switch (issue) {
    case 'overdue':
      return describeRetry(
        `Your changes since ${unsentSince} are only on this phone.`,
      );
    case 'offline':
      return describeRetry('You are offline. Your data is safe on this phone.');
    case 'unavailable':
    case 'damagedTransfer':
    case 'notFound':
      return describeRetry(
        'It did not reach Google Drive. Your data is safe on this phone.',
      );
    case 'deviceStorage':
      return describeRetry(
        'This phone’s storage may be full. Free up some space.',
      );
    default:
      return FAILURE_TEXTS[issue];
  }
}

interface BackupIssueNoticeProps {
  issue: BackupIssue;
  actions?: ReactNode;
}

export function BackupIssueNotice({ issue, actions }: BackupIssueNoticeProps) {
  const { formatShortDate } = useFormatters();
  const { unsentSince } = useAppSelector(selectSettings);
  const text = describeIssue(
    issue,
    unsentSince ? formatShortDate(toCalendarDate(new Date(unsentSince))) : '',
  );
  useAnnouncement(text.title);
  return <Notice {...text} actions={actions} />;
}

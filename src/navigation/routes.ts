import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A missing `viewId` means Everything. An editor without an id creates a row. */
export type RouteParams = {
  FirstRun: undefined;
  OpenFailure: undefined;
  Dashboard: { viewId?: string } | undefined;
  Returns: { viewId?: string };
  UpdateValues: { viewId?: string; accountId?: string };

  AccountEditor: { accountId?: string };
  AccountDetail: { accountId: string; viewId?: string };
  ClosedHoldings: { accountId: string; viewId?: string };

  HoldingEditor: { accountId: string; holdingId?: string };
  HoldingDetail: { holdingId: string };
  HoldingRecords: { holdingId: string; recordType: 'valuations' | 'cashFlows' };

  People: undefined;
  AssignOwners: undefined;
  Views: undefined;
  ViewEditor: { viewId?: string };

  Settings: undefined;
  Privacy: undefined;
  Backup: undefined;
  Restore: { source?: 'undo' } | undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}

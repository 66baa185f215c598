import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ArrivalReport } from '~/features/hereNow';

export type TabParams = {
  Plans: undefined;
  Gear: undefined;
  Diary: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tutorial: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  /** Without `planId`, or with the diary entry whose layout to reuse, the form creates a plan. */
  PlanForm: { planId?: string; layoutEntryId?: string } | undefined;
  HereNow: undefined;
  /** `sheetId` names a tool's sheet to open at first. `arrival` is the result of `HereNow`. */
  Editor: { planId: string; sheetId?: string; arrival?: ArrivalReport };
  Checklist: { planId: string };
  Group: { planId: string };
  /** Without `gearId`, the form creates a gear item. */
  GearForm: { gearId: string } | undefined;
  GearImport: undefined;
  DiaryEntry: { entryId: string };
  /** With `planId`, the form saves that plan as a new entry. */
  DiaryForm: { planId: string } | { entryId: string };
  Share: { planId: string } | { entryId: string };
  ImportPlan: { uri: string };
  ImportBackup: { uri: string };
  Units: undefined;
  About: undefined;
};

export type StackRouteProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabRouteProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ActivityKind } from '../../../domain/activity';
import type { MovementFilter } from '../../../domain/movement';
import type { PermissionQuery } from '../../../domain/permission';
import type { Ability } from '../../../domain/roles';
import type { StatsRange } from '../../../domain/stats';

type Edit = { id?: string } | undefined;

/** The record that is open beside a list. */
export type ListParams = { openId?: string } | undefined;

export type Routes = {
  Instances: undefined;
  InstanceForm: Edit;
  SignIn: { instanceId: string };
  SiteMap:
    | { barrierId?: string; q?: string; groupId?: string; type?: string }
    | undefined;
  History:
    | (MovementFilter & {
        tab?: 'activity';
        kind?: ActivityKind;
        openId?: string;
      })
    | undefined;
  AccessCheck: { barrierId?: string } | undefined;
  NightAndOutputs: { barrierId: string };
  NightSetup: { barrierId: string; groupId?: string };
  OutputSetup: { barrierId: string };
  Handover: undefined;
  Emergencies: ListParams;
  Emergency: { id: string };
  OnSite: undefined;
  RollCalls: undefined;
  RollCall: { id: string };
  Groups: ListParams;
  Group: { id: string };
  GroupForm: Edit;
  Plans: undefined;
  Plan: { id: string };
  PlanForm: Edit;
  Schedules: ListParams;
  ScheduleForm: Edit;
  Holidays: undefined;
  HolidayForm: Edit;
  Permissions:
    | (Pick<
        PermissionQuery,
        'company' | 'profileId' | 'status' | 'endingSoon' | 'sort' | 'order'
      > & { tab?: 'expected' | 'profiles' | 'blocks'; openId?: string })
    | undefined;
  VisitorForm: undefined;
  ProfileForm: Edit;
  PermissionImport: undefined;
  PermissionForm: { id?: string; movementId?: string } | undefined;
  Controllers: ListParams;
  Controller: { id: string };
  ControllerForm: Edit;
  BarrierForm: { id?: string; controllerId?: string } | undefined;
  Alerts: { tab?: 'active' | 'archive'; openId?: string } | undefined;
  Recipients: ListParams;
  RecipientForm: Edit;
  Statistics: (Partial<StatsRange> & { days?: string }) | undefined;
  Privacy: undefined;
  Settings: undefined;
  SiteSettings: undefined;
  Users: ListParams;
  UserForm: Edit;
  ApiKeys: ListParams;
  ApiKeyForm: Edit;
  Webhooks: undefined;
  WebhookForm: Edit;
  ChangePassword: undefined;
  OneTimeCodes: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** A feature's entry in the one stack. */
export type ScreenEntry = {
  [Name in keyof Routes]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    path: string;
    /** Roles without it do not have the screen at all. */
    ability?: Ability;
    modal?: boolean;
    /** The parameter that holds its open sheet, if that is not `openId`. */
    sheetParam?: string;
    /** Personal data, which stays out of the address bar and the browser's history. */
    hiddenParams?: string[];
  };
}[keyof Routes];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

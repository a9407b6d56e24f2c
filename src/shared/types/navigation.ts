import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ActivityKind } from '../../../domain/activity';
import type { MovementFilter } from '../../../domain/movement';
import type { Ability } from '../../../domain/roles';
import type { StatsRange } from '../../../domain/stats';

type Edit = { id?: string } | undefined;

export type Routes = {
  Instances: undefined;
  InstanceForm: Edit;
  SignIn: { instanceId: string };
  SiteMap: { barrierId?: string } | undefined;
  History:
    (MovementFilter & { tab?: 'activity'; kind?: ActivityKind }) | undefined;
  AccessCheck: { barrierId?: string } | undefined;
  NightAndOutputs: { barrierId: string };
  NightSetup: { barrierId: string; groupId?: string };
  OutputSetup: { barrierId: string };
  Handover: undefined;
  Emergencies: undefined;
  Emergency: { id: string };
  Groups: undefined;
  Group: { id: string };
  GroupForm: Edit;
  Schedules: undefined;
  ScheduleForm: Edit;
  Permissions: undefined;
  PermissionForm: { id?: string; movementId?: string } | undefined;
  Controllers: undefined;
  Controller: { id: string };
  ControllerForm: Edit;
  BarrierForm: { id?: string; controllerId?: string } | undefined;
  Alerts: { tab?: 'active' | 'archive' } | undefined;
  Recipients: undefined;
  RecipientForm: Edit;
  Statistics: (Partial<StatsRange> & { days?: string }) | undefined;
  Privacy: undefined;
  Settings: undefined;
  SiteSettings: undefined;
  Users: undefined;
  UserForm: Edit;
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
    /** Personal data, which stays out of the address bar and the browser's history. */
    hiddenParams?: string[];
  };
}[keyof Routes];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

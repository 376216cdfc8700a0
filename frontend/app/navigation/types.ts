import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Role } from '@stammweg/domain';
import type { ComponentType } from 'react';
import type { IconName } from '../../constants';
import type { TextKey } from '../../src/i18n';
import type { AccountStackParams, AccountTabParams } from '../account/routes';
import type { DispatchStackParams, DispatchTabParams } from '../dispatch/routes';
import type { DocumentsStackParams } from '../documents/routes';
import type { ExchangeStackParams, ExchangeTabParams } from '../exchange/routes';
import type { FellingStackParams } from '../felling/routes';
import type { HarvestStackParams } from '../harvest/routes';
import type { HomeStackParams, HomeTabParams } from '../home/routes';
import type { MapStackParams, MapTabParams } from '../map/routes';
import type { MediaStackParams } from '../media/routes';
import type { OrdersStackParams, OrdersTabParams } from '../orders/routes';
import type { TransportStackParams, TransportTabParams } from '../transport/routes';

export type TabParams = { More: undefined } & AccountTabParams &
  DispatchTabParams &
  ExchangeTabParams &
  HomeTabParams &
  MapTabParams &
  OrdersTabParams &
  TransportTabParams;

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountStackParams &
  DispatchStackParams &
  DocumentsStackParams &
  ExchangeStackParams &
  FellingStackParams &
  HarvestStackParams &
  HomeStackParams &
  MapStackParams &
  MediaStackParams &
  OrdersStackParams &
  TransportStackParams;

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;

export type SignedOutStackParams = {
  SignIn: undefined;
  CodeRequest: { email: string };
  CodeRedemption: { email: string; isCodeRequested: boolean };
};

export type SignedOutScreenProps<Name extends keyof SignedOutStackParams> = NativeStackScreenProps<
  SignedOutStackParams,
  Name
>;

export interface TabOptions {
  labelKey: TextKey;
  icon: IconName;
  /** A user needs one of these roles to see the tab. Without `roles`, every user sees it. */
  roles?: readonly Role[];
  /** On a phone, the tabs with the highest values move under More. */
  sortOrder: number;
  /** A hook that returns the number shown on the tab. */
  useCount?: () => number;
}

/** What one area contributes to the navigators. */
export interface AreaRoutes<
  StackName extends keyof RootStackParams,
  TabName extends keyof TabParams = never,
> {
  screens: { [Name in StackName]: ComponentType<StackScreenProps<Name>> };
  tabs: { [Name in TabName]: TabOptions & { component: ComponentType<TabScreenProps<Name>> } };
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Role } from '../api/types';
import type { EventStackParams } from './eventScreens';

export type RootStackParams = {
  Events: undefined;
  Account: undefined;
  NewEvent: undefined;
  SignIn: undefined;
  Event: { eventId: string } & Partial<NavigatorScreenParams<EventStackParams>>;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type EventScreenProps<Name extends keyof EventStackParams> = NativeStackScreenProps<
  EventStackParams,
  Name
>;

/** The screens of one area of the event stack, each with the roles that may open it. */
export type EventScreens<Params> = {
  [Name in keyof Params & keyof EventStackParams]: {
    component: ComponentType<EventScreenProps<Name>>;
    roles: readonly Role[];
  };
};

declare global {
  namespace ReactNavigation {
    // An action that the event stack cannot handle bubbles up to the root stack.
    interface RootParamList extends RootStackParams, EventStackParams {}
  }
}

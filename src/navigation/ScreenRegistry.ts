import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RootParams } from './routes';

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

/** One feature's screens on the root stack, by route name. */
export type ScreenRegistry<Params> = {
  [Name in keyof Params & keyof RootParams]: ComponentType<RootScreenProps<Name>>;
};

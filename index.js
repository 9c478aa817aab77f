import 'react-native-get-random-values';
import React from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/adapters/native';
import { App } from './src/App';
import { getServerUrl } from './src/constants/serverUrl';

function Root() {
  return <App adapters={nativeAdapters} serverUrl={getServerUrl()} />;
}

AppRegistry.registerComponent(appName, () => Root);

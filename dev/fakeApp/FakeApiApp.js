import { App } from '@rondalog/mobile/App.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FakeApiPanel } from './FakeApiPanel.js';

/** Returns `setSwitch(name, isOn)`, and `services` that use `fakeApi` and follow its offline switch. */
function connectServices(services, { httpAdapter, switches }) {
  const listeners = new Set();
  const networkStatus = {
    subscribe(listener) {
      listeners.add(listener);
      listener(!switches.offline);
      return () => {
        listeners.delete(listener);
      };
    },
  };

  function setSwitch(name, isOn) {
    switches[name] = isOn;
    if (name === 'offline') {
      listeners.forEach((listener) => listener(!isOn));
    }
  }

  return {
    services: { ...services, apiUrl: 'http://localhost', httpAdapter, networkStatus },
    setSwitch,
  };
}

/** The app on `fakeApi`, under the panel that controls it. */
export function FakeApiApp({ services, fakeApi }) {
  const [connection] = useState(() => connectServices(services, fakeApi));
  return (
    <View style={styles.root}>
      <App services={connection.services} />
      <FakeApiPanel fakeApi={fakeApi} onSwitchChange={connection.setSwitch} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

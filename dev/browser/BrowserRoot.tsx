import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NativeDriverContext } from '../../src/components/motion/NativeDriverContext';
import { createAppHost } from '../appHost';
import { DeveloperPanel } from '../panel/DeveloperPanel';
import { createPreviewApi } from './previewApi';
import { createPreviewDevice } from './previewDevice';

/** From this width, public/index.html narrows the page to a phone and leaves room for the panel. */
const DESKTOP_MIN_WIDTH = 1000;

const device = createPreviewDevice();
const host = createAppHost(device);
window.dayrung = createPreviewApi(device, host);

export function BrowserRoot(): ReactElement {
  const isDesktop = useWindowDimensions().width >= DESKTOP_MIN_WIDTH;
  return (
    <NativeDriverContext value={false}>
      <View role="main" style={styles.phone}>
        <host.HostedApp />
      </View>
      {isDesktop && <DeveloperPanel device={device} api={window.dayrung} />}
    </NativeDriverContext>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, overflow: 'hidden' },
});
